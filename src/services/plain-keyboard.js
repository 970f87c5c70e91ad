import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

/** The `keyboard` service where no keyboard covers the app. A browser resizes the page for its own. */
export const plainKeyboard = {
  AvoidingView: View,
  AwareScrollView: ScrollView,
  Provider: Fragment,
  ResizableScrollView: ScrollView,
  StickyView: View,
};
