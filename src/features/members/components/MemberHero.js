import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Columns, HeroCard, MemberAvatar } from '../../../components';
import { formatList } from '../../../lib/textFormats';
import { openDialler, openEmailDraft } from '../lib/contactLinks';

export function MemberHero({ member, isOwn }) {
  const { phone, email } = member.details ?? {};
  return (
    <HeroCard hasWatermark={false}>
      <View style={styles.identity}>
        <MemberAvatar name={member.name} size={56} />
        <View style={styles.texts}>
          <AppText variant="captionStrong" color="onHero">
            {member.roleName}
          </AppText>
          <AppText variant="subtitle" color="onHero">
            {member.name}
          </AppText>
          <AppText variant="caption" color="onHero" style={styles.branches}>
            {formatList(member.branchNames)}
          </AppText>
        </View>
      </View>
      {!isOwn && Boolean(phone || email) && (
        <Columns>
          {phone && (
            <Button isCompact variant="hero" icon={Phone} label="Call" onPress={() => openDialler(phone)} />
          )}
          {email && (
            <Button
              isCompact
              variant="hero"
              icon={Mail}
              label="Email"
              onPress={() => openEmailDraft(email)}
            />
          )}
        </Columns>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  // Keeps the small text clear of the gradient's light corner.
  branches: { paddingRight: 24 },
});
