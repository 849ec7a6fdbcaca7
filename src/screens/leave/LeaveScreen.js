import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState } from 'react';
import { Button, ButtonRow, IconButton } from '../../components';
import { LeaveOverview } from '../../features/leave';
import { useProfile } from '../../features/session';
import { MemberSickness, OwnSicknessBanner, ReportSickSheet } from '../../features/sickness';

export function LeaveScreen({ navigation }) {
  const { membership } = useProfile();
  const [isReportingSick, setIsReportingSick] = useState(false);

  const renderActions = () => (
    <>
      <ButtonRow>
        <Button icon={Plus} label="Request leave" onPress={() => navigation.navigate('NewLeaveRequest')} />
        <Button
          variant="secondary"
          icon={Thermometer}
          label="Report sick"
          onPress={() => setIsReportingSick(true)}
        />
      </ButtonRow>
      <OwnSicknessBanner />
    </>
  );

  return (
    <>
      <LeaveOverview
        membershipId={membership.id}
        title="Leave"
        listTitle="Your requests"
        topBarActions={
          <IconButton
            icon={CalendarRange}
            label="Who's off"
            onPress={() => navigation.navigate('AbsenceCalendar')}
          />
        }
        renderActions={renderActions}
        footer={<MemberSickness membershipId={membership.id} />}
      />
      {isReportingSick && <ReportSickSheet onClose={() => setIsReportingSick(false)} />}
    </>
  );
}
