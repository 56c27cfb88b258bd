/** The floating way into Quick log. */
import { showQuickLog } from '@/commands/navigation';
import { PillButton } from '@/components/ui/buttons';
import { t } from '@/i18n';

export const logPitchAction = { label: t('Log pitch'), onPress: () => showQuickLog() };

export const LogPitchButton = () => <PillButton icon="add" {...logPitchAction} />;
