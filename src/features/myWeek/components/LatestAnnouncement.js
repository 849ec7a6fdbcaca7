import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, MemberAvatar, SectionHeader, Touchable } from '../../../components';

export function LatestAnnouncement({ announcement }) {
  const navigation = useNavigation();
  if (!announcement) return null;

  return (
    <>
      <SectionHeader title="New announcement" />
      <Touchable onPress={() => navigation.navigate('Announcements')}>
        <Card style={styles.card}>
          <MemberAvatar name={announcement.authorName} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{announcement.authorName}</AppText>
            <AppText color="textMuted" numberOfLines={3}>
              {announcement.body}
            </AppText>
          </View>
        </Card>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', padding: 14 }, texts: { flex: 1 } });
