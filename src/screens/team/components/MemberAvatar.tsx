import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../theme/ThemeProvider';
import {getTint, type Tone} from '../../../theme/themes';

const SIZE = 40;

export function MemberAvatar({email, tone = 'accent'}: {email: string; tone?: Tone}): ReactElement {
  const {colors} = useTheme();
  const [initial] = email.toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, {backgroundColor: getTint(colors[tone])}]}>
      <Text variant="rowTitle" color={tone === 'neutral' ? 'text' : tone} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
