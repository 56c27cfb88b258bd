/** A row whose work takes a while. It says so, and ignores taps until that work is over. */
import { useMutation } from '@tanstack/react-query';

import { MenuRow, type MenuItem } from '@/components/ui/MenuSheet';
import { t } from '@/i18n';
import { showNotice } from '@/store/notices';

export function TaskRow({
  run,
  detail,
  ...row
}: Omit<MenuItem, 'onPress'> & { run: () => Promise<void> }) {
  const { mutate, isPending } = useMutation({
    mutationFn: run,
    networkMode: 'always',
    onError: () => showNotice(t('Something went wrong')),
  });
  return (
    <MenuRow
      {...row}
      detail={isPending ? t('Working…') : detail}
      onPress={() => !isPending && mutate()}
    />
  );
}
