import { View } from 'react-native';
import { getCoolTone, useTheme } from '../theme';
import { AppText } from './AppText';

function getInitials(name) {
  const initials = name.split(' ').map(([firstCharacter]) => firstCharacter);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}

export function MemberAvatar({ name, size = 40 }) {
  const tone = getCoolTone(name);
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <AppText variant={size > 48 ? 'subtitle' : 'captionStrong'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
