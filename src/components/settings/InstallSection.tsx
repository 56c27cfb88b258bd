/** How to install the web app. Nothing shows once it is installed, or in the phone app. */
import { Card, SectionTitle } from '@/components/ui/blocks';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuSheet';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import { t } from '@/i18n';
import { useInstallWay } from '@/lib/install';

const ICON = 'phone-portrait-outline';

const STEPS = {
  shareSheet: t('Tap Share in your browser, then Add to Home Screen.'),
  menu: t('In your browser’s menu, choose Install, Add to Home screen or Add to Dock.'),
};

export function InstallSection() {
  const way = useInstallWay();
  if (!way) return null;
  return (
    <>
      <SectionTitle small title={t('This device')} />
      <Card>
        {'prompt' in way ? (
          <MenuRow
            icon={ICON}
            tone="accent"
            label={t('Install the app')}
            detail={t('It gets its own icon and window, and works offline.')}
            onPress={way.prompt}
          />
        ) : (
          <Row leading={<Icon name={ICON} size={24} />}>
            <Words kind="option">{t('To install the app')}</Words>
            <Words kind="caption">{STEPS[way.findIn]}</Words>
          </Row>
        )}
      </Card>
    </>
  );
}
