/** The floating way into Quick log. A wide window has it in the rail. */
import { showQuickLog } from '@/commands/navigation';
import { PillButton } from '@/components/ui/buttons';
import { t } from '@/i18n';
import { useWide } from '@/store/panes';

export const logPitchAction = { label: t('Log pitch'), onPress: () => showQuickLog() };

export const LogPitchButton = () =>
  useWide() ? null : <PillButton icon="add" {...logPitchAction} />;
