import type { ReactNode } from 'react';

import { Button } from '../components/button';
import { ScreenTitle, ScrollScreen } from '../components/screen';
import { TwinDockets } from '../illustrations/twin-dockets';
import { Disclaimer } from './disclaimer';

export function FirstLaunchScreen({ onAccept }: { onAccept: () => void }): ReactNode {
  return (
    <ScrollScreen footer={<Button label="I understand" onPress={onAccept} />}>
      <TwinDockets />
      <ScreenTitle
        overline="Welcome to"
        title="Twindocket"
        subtitle="What was authorised in the US and EU, what is due, and what the label says. No account, no ads, no tracking."
      />
      <Disclaimer />
    </ScrollScreen>
  );
}
