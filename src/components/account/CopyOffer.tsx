/** A copy that is not the open account's: whose it is, and what can be done with it. */
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { confirmRemoval, exportStranded, moveToThisAccount, putAside } from '@/account/otherCopies';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Words } from '@/components/ui/Words';
import { isStranded, type CopyEntry } from '@/domain/copies';
import { t } from '@/i18n';
import { holdingsOf, ownerOf } from '@/i18n/copies';
import { useAccountStore } from '@/store/account';
import { showNotice } from '@/store/notices';

export function CopyOffer({ entry }: { entry: CopyEntry }) {
  const signedIn = useAccountStore(({ account }) => account !== null);
  const { mutate, isPending } = useMutation({
    mutationFn: (work: (entry: CopyEntry) => Promise<void>) => work(entry),
    onError: () => showNotice(t('Something went wrong')),
  });
  const holds = signedIn && isStranded(entry) && entry.holds;
  const owner = ownerOf(entry);
  const chip = (label: string, work: Parameters<typeof mutate>[0], filled = false) => (
    <Chip label={label} filled={filled} onPress={() => !isPending && mutate(work)} />
  );
  return (
    <View role="group" aria-label={owner}>
      <Words>
        {holds
          ? t('This device still holds {{holdings}} of {{owner}}.', {
              holdings: holdingsOf(holds),
              owner,
            })
          : t('This device keeps a copy for {{owner}}.', { owner })}
      </Words>
      {isPending && <Words kind="caption">{t('Working…')}</Words>}
      <ChipWrap>
        {holds && chip(t('Move to this account'), moveToThisAccount, true)}
        {holds && chip(t('Export'), exportStranded)}
        {holds && !entry.putAside && chip(t('Keep'), putAside)}
        {chip(t('Remove'), confirmRemoval)}
      </ChipWrap>
    </View>
  );
}
