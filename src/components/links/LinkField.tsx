/** A field that takes a link as people paste it, and shows what will be saved. */
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Hint } from '@/components/ui/blocks';
import { Chip } from '@/components/ui/Chip';
import { FormField, type BoundProps } from '@/components/ui/FormField';
import { readPastedLink } from '@/domain/links/pastedLink';
import { t } from '@/i18n';

import { LinkCard } from './LinkCard';

interface Props<Typed extends FieldValues, Values> extends BoundProps<Typed, Values, string> {
  /** More to say about a valid link. */
  remark?: (url: string) => ReactNode;
}

export function LinkField<Typed extends FieldValues, Values>({
  remark,
  ...bound
}: Props<Typed, Values>) {
  const { field } = useController({ control: bound.control, name: bound.field });
  const [nothingPasted, setNothingPasted] = useState(false);
  const { url } = readPastedLink(field.value);

  async function paste() {
    const text = (await getStringAsync().catch(() => '')).trim();
    setNothingPasted(!text);
    // A one-line box would drop line breaks and glue the words together.
    if (text) field.onChange(readPastedLink(text).url ?? text.replace(/\s+/g, ' '));
  }

  return (
    <View>
      <FormField
        {...bound}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        beside={<Chip icon="clipboard-outline" label={t('Paste')} onPress={paste} />}
      />
      {nothingPasted && !field.value && (
        <Hint
          tone="textSoft"
          text={t('The clipboard is empty or closed to this app. Paste into the field.')}
        />
      )}
      {!!url && <LinkCard url={url} of={bound.label} />}
      {!!url && remark?.(url)}
    </View>
  );
}
