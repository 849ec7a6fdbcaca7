import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, ButtonRow } from '../../../components';
import { AdjustAllowanceSheet } from './AdjustAllowanceSheet';

export function ApproverActions({ balance }) {
  const navigation = useNavigation();
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <>
      <ButtonRow>
        <Button
          icon={Plus}
          label="Record leave"
          onPress={() => navigation.navigate('RecordLeave', { membershipId: balance.membershipId })}
        />
        <Button
          variant="secondary"
          label="Adjust allowance"
          isDisabled={balance.contractDays === null}
          onPress={() => setIsAdjusting(true)}
        />
      </ButtonRow>
      {isAdjusting && <AdjustAllowanceSheet balance={balance} onClose={() => setIsAdjusting(false)} />}
    </>
  );
}
