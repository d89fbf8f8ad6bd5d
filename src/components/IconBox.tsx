import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {getTint, type Tone} from '../theme/themes';
import {radii} from '../theme/tokens';
import {Icon, type IconName} from './Icon';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBox({icon, tone = 'accent', size = 40}: IconBoxProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.box, {width: size, height: size, backgroundColor: getTint(colors[tone])}]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {borderRadius: radii.input, alignItems: 'center', justifyContent: 'center'},
});
