import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { ReservedHostTemplate } from '../../components/ReservedHostTemplate';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SurfaceIllustration } from '../../components/SurfaceIllustration';
import { Toggle } from '../../components/Toggle';
import { NOTIFICATION_HOST_ID } from '../../constants/hostIds';
import { useSettings } from '../../hooks/useSettings';
import { useLockScreen } from '../../hooks/widgets/useLockScreen';

const TITLE = 'Lock screen';

const WIDGET_SUPPORT_NOTICE = {
  title: 'Your phone may have lock-screen widgets',
  message:
    'Look for widgets in Android’s lock screen settings, and add Inlay there. Not every maker includes them; if yours doesn’t, use the notification.',
};

const NO_WIDGET_SUPPORT_NOTICE = {
  title: 'Why a notification?',
  message:
    'This version of Android has no lock-screen widgets for other apps, so Inlay shows your design in a silent notification. It also appears in the notification shade, and may be small until you expand it.',
};

export function LockScreenSettingsScreen(): ReactElement {
  const { query, summary, setEnabled } = useLockScreen();
  const { settings, updateSettings } = useSettings();
  const state = query.value;

  if (!state) return <QueryFallback title={TITLE} query={query} />;

  return (
    <ScrollScreen title={TITLE}>
      <Card>
        {!state.assignment && <SurfaceIllustration />}
        <ListRow
          icon="cellphone-lock"
          title="Show on the lock screen"
          subtitle={summary}
          trailing={<Toggle label="Show on the lock screen" value={state.isEnabled} onChange={setEnabled} />}
        />
      </Card>
      {state.isEnabled && !state.canPostNotifications && (
        <Notice
          tone="warning"
          title="Your design is hidden"
          message="It comes back as soon as Inlay may show notifications."
          actions={[{ label: 'Allow notifications', onPress: () => setEnabled(true) }]}
        />
      )}
      {state.isEnabled && <ReservedHostTemplate hostId={NOTIFICATION_HOST_ID} assignment={state.assignment} />}
      <Notice {...(state.support.hasLockScreenWidgets ? WIDGET_SUPPORT_NOTICE : NO_WIDGET_SUPPORT_NOTICE)} />
      <Section
        title="Privacy"
        footer="Anyone who picks up your phone can read the lock screen. Times and counts always show."
      >
        <Card>
          <ListRow
            icon={settings.isPrivateDataOnLockScreen ? 'eye-outline' : 'eye-off-outline'}
            title="Show private details"
            subtitle="Event titles and places, callers’ names"
            trailing={
              <Toggle
                label="Show private details"
                value={settings.isPrivateDataOnLockScreen}
                onChange={isPrivateDataOnLockScreen => updateSettings({ isPrivateDataOnLockScreen })}
              />
            }
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
