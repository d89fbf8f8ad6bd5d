import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {spacing} from '../../../theme/tokens';

/** Compact buttons that share a line, and wrap when they do not fit. `false` entries are skipped. */
export function ButtonRow({buttons}: {buttons: (ButtonProps | false)[]}): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map(
        button =>
          button && (
            <Button
              key={button.label}
              variant="tinted"
              size="compact"
              style={styles.button}
              {...button}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
});
