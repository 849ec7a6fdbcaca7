import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

// A longer value needs the smaller type to fit a third of a 360 pt screen.
const MAX_LARGE_VALUE_LENGTH = 6;

export function StatTile({ icon, tone, value, label, onPress }) {
  const Container = onPress ? Touchable : View;
  const valueVariant = String(value).length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'subtitle';

  return (
    <Container accessible aria-label={`${value} ${label}`} onPress={onPress} style={styles.container}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} size={30} />
        <View>
          <AppText variant={valueVariant} numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {value}
          </AppText>
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
        </View>
      </Card>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 12, paddingRight: 4, gap: 8 },
  value: { lineHeight: 26 },
});
