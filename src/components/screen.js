import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollViewRefContext } from '../hooks/use-field-focus';
import { useLayout } from '../hooks/use-layout';
import { useRefreshControl } from '../hooks/use-refresh-control';
import { useServices } from '../hooks/use-runtime';
import { colors, sizes, spacing } from '../theme';
import { ClinicianHeader, PatientHeader } from './screen-header';

// The space below the caret for the rest of its field and one line of error text.
const CARET_CLEARANCE = 56;

// With large text, a footer with an error can be taller than a small phone.
const MAX_FOOTER_HEIGHT_RATIO = 0.6;

/** Scrolling content with the gutter, a gap between its children and pull to refresh. */
export function ScrollBody({ canRefresh = true, children, ref, ScrollComponent = ScrollView, style, ...props }) {
  const { gutter, isClinician } = useLayout();
  const refreshControl = useRefreshControl();
  const ownRef = useRef(null);
  const scrollViewRef = ref ?? ownRef;
  const roleStyle = isClinician ? styles.clinicianBody : styles.centered;
  const padding = { paddingBottom: gutter, paddingHorizontal: gutter, paddingTop: isClinician ? 0 : gutter };

  return (
    <ScrollComponent
      ref={scrollViewRef}
      contentContainerStyle={[styles.body, padding, roleStyle, style]}
      keyboardShouldPersistTaps="handled"
      refreshControl={canRefresh ? refreshControl : undefined}
      tabIndex={0}
      {...props}
    >
      <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
    </ScrollComponent>
  );
}

/**
 * The frame of every screen, in the look of the user's role: header, body and a fixed `footer` above the keyboard.
 * - `isTab`: a top-level screen, without Back. `header` replaces the standard header.
 * - `isScrollable: false`: the children fill the body and scroll themselves, as `VirtualList` does.
 * - `isPlain`: a white background on a phone, for forms and reading.
 * - Clinician only: `patientId` shows that patient's identity; `subtitle` and `leading` extend the title.
 */
export function Screen({ bodyProps, children, footer, header, isPlain = false, isScrollable = true, ...headerProps }) {
  const { keyboard } = useServices();
  const { gutter, isClinician } = useLayout();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [footerHeight, setFooterHeight] = useState(0);
  const Header = isClinician ? ClinicianHeader : PatientHeader;
  const hasTabBar = headerProps.isTab && !isClinician;
  const backgroundColor = isPlain && !isClinician ? colors.surface : colors.background;
  // The clinician's navigation rail takes the left inset.
  const sideInsets = { paddingLeft: isClinician ? 0 : insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, { backgroundColor }, sideInsets]}>
      {header ?? <Header {...headerProps} />}
      {isClinician ? <View style={[styles.statusBarBackground, { height: insets.top }]} /> : null}
      {isScrollable ? (
        <ScrollBody
          bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
          extraKeyboardSpace={-insets.bottom}
          ScrollComponent={keyboard.AwareScrollView}
          {...bodyProps}
        >
          {children}
        </ScrollBody>
      ) : (
        <keyboard.AvoidingView style={styles.fill}>
          <View style={styles.fill}>{children}</View>
        </keyboard.AvoidingView>
      )}
      {footer ? (
        <keyboard.StickyView
          offset={{ opened: insets.bottom }}
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <ScrollView
            bounces={false}
            contentContainerStyle={[
              styles.footerContent,
              { paddingHorizontal: gutter },
              !isClinician && styles.centered,
            ]}
            keyboardShouldPersistTaps="always"
            style={{ maxHeight: windowHeight * MAX_FOOTER_HEIGHT_RATIO }}
          >
            {footer}
          </ScrollView>
        </keyboard.StickyView>
      ) : null}
      {hasTabBar ? null : (
        <View style={{ backgroundColor: footer ? colors.surface : backgroundColor, height: insets.bottom }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.md },
  centered: { alignSelf: 'center', maxWidth: sizes.formWidth, width: '100%' },
  clinicianBody: { gap: spacing.lg },
  fill: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopColor: colors.divider, borderTopWidth: 1 },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
  // The status bar's text is white, and the clinician's header is light.
  statusBarBackground: { backgroundColor: colors.rail, left: 0, position: 'absolute', right: 0, top: 0 },
});
