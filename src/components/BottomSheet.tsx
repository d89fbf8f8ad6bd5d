import GorhomBottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, spacing} from '../theme/tokens';
import {Backdrop} from './Backdrop';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Text} from './Text';

const DRAG_OFFSET: [number, number] = [-12, 12];

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose(): void;
  children: ReactNode;
}

/** Open while it is mounted. It is as tall as its content, and scrolls when that does not fit. */
export function BottomSheet({title, subtitle, onClose, children}: BottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Overlay onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        <Backdrop onPress={onClose} />
        <GorhomBottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          activeOffsetY={DRAG_OFFSET}
          topInset={insets.top + spacing.lg}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}>
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="figure" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </GorhomBottomSheet>
      </View>
    </Overlay>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: {gap: spacing.md, paddingHorizontal: 20},
  header: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm},
  titles: {flex: 1},
}));
