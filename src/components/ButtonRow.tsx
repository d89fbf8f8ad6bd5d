import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';

/** In a narrower window, two buttons fit on a line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

/** Compact buttons that share a line, and wrap when they do not fit. `false` entries are skipped. */
export function ButtonRow({buttons}: {buttons: (ButtonProps | false)[]}): ReactElement {
  const {width} = useWindowDimensions();
  const shownButtons = buttons.filter(button => button !== false);
  const hasIcons = shownButtons.length === 1 || width >= MIN_WIDTH_FOR_ICONS;
  return (
    <View style={styles.row}>
      {shownButtons.map(({icon, ...button}) => (
        <Button
          key={button.label}
          variant="tinted"
          size="compact"
          icon={hasIcons ? icon : undefined}
          style={styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
});
