/** A row whose work takes a while. It says how far it is, and ignores taps until it is over. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { MenuRow, type MenuItem } from '@/components/ui/MenuSheet';
import { dotted, t } from '@/i18n';
import { showNotice } from '@/store/notices';

interface Props extends Omit<MenuItem, 'onPress' | 'detail'> {
  run: (onProgress: (progress: number) => void) => Promise<void>;
}

export function TaskRow({ run, ...row }: Props) {
  const [progress, setProgress] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn: () => run(setProgress),
    onError: () => showNotice(t('Something went wrong')),
    onSettled: () => setProgress(0),
  });
  const working = dotted(t('Working…'), progress > 0 && `${Math.round(progress * 100)}%`);
  return (
    <MenuRow
      {...row}
      detail={isPending ? working : undefined}
      onPress={() => !isPending && mutate()}
    />
  );
}
