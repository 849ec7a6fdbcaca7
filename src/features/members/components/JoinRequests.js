import { StyleSheet, View } from 'react-native';
import { RowGroup, SectionHeader } from '../../../components';
import { JoinDecisionButtons } from './JoinDecisionButtons';
import { MemberRow } from './MemberRow';

export function JoinRequests({ applicants }) {
  if (applicants.length === 0) return null;
  return (
    <>
      <SectionHeader title="Asking to join" />
      <RowGroup>
        {applicants.map((member) => (
          <View key={member.id}>
            <MemberRow member={member} />
            {member.canAdmit && (
              <View style={styles.buttons}>
                <JoinDecisionButtons member={member} />
              </View>
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: 14, paddingBottom: 14 } });
