/** A row whose work takes a while. It says how far it is, and ignores taps until it is over. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { MenuRow, type MenuItem } from '@/components/ui/MenuSheet';
import { dotted, t } from '@/i18n';
import { showNotice } from '@/store/notices';

interface Props extends Omit<MenuItem, 'onPress' | 'detail'> {
  run: (onProgress: (share: number) => void) => Promise<void>;
}

export function TaskRow({ run, ...row }: Props) {
  const [share, setShare] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn: () => run(setShare),
    networkMode: 'always',
    onError: () => showNotice(t('Something went wrong')),
    onSettled: () => setShare(0),
  });
  const progress = dotted(t('Working…'), share > 0 && `${Math.round(share * 100)}%`);
  return (
    <MenuRow
      {...row}
      detail={isPending ? progress : undefined}
      onPress={() => !isPending && mutate()}
    />
  );
}
