import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

function AvoidingView(props) {
  return <KeyboardAvoidingView automaticOffset behavior="padding" {...props} />;
}

export const keyboard = { AvoidingView, Provider: KeyboardProvider };
