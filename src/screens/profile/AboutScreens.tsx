import type {ComponentProps} from 'react';
import {Page} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {
  COMMUNITY_RULES,
  Points,
  PRIVACY,
} from '../../components/profile/Policies';
import {Card} from '../../components/ui/Card';
import {Mail} from '../../components/ui/icons';
import {Empty} from '../../components/ui/States';
import {openOutside} from '../../hooks/app/useLinks';
import {useServices} from '../../hooks/app/useServices';

const Policy = ({
  title,
  points,
}: {title: string} & ComponentProps<typeof Points>) => (
  <Screen title={title}>
    <Page>
      <Card>
        <Points points={points} />
      </Card>
    </Page>
  </Screen>
);

export const RulesScreen = () => (
  <Policy title="Community rules" points={COMMUNITY_RULES} />
);

export const PrivacyScreen = () => <Policy title="Privacy" points={PRIVACY} />;

export function ContactScreen() {
  const {contactEmail} = useServices();
  return (
    <Screen title="Contact">
      <Empty
        icon={Mail}
        title={contactEmail}
        text="Write to us about a safety worry, an appeal, a wrong number or an idea. Include your handle if it’s about your account."
        action={{
          label: 'Write an e-mail',
          onPress: () => openOutside(`mailto:${contactEmail}`),
        }}
      />
    </Screen>
  );
}
