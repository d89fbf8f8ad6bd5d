import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {ColorName} from '../../../theme/themes';

interface StockNoteProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

export function StockNote({icon, color, text}: StockNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="secondaryStrong" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({note: {flexDirection: 'row', gap: 6}, text: {flex: 1}});
