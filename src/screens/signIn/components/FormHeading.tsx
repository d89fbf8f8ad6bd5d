import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';

interface FormHeadingProps {
  title: string;
  explanation: string;
}

export function FormHeading({title, explanation}: FormHeadingProps): ReactElement {
  return (
    <View>
      <Text role="heading" variant="figure">
        {title}
      </Text>
      <Text color="textSecondary">{explanation}</Text>
    </View>
  );
}
