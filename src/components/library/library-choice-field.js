import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField, SearchField, Stack, Text } from '..';
import { t } from '../../i18n';

const MAX_SHOWN_COUNT = 8;

/** Chooses one item of the library. A long library shows its first items and a search; the chosen one always shows. */
export function LibraryChoiceField({ options, textKey, ...fieldProps }) {
  const [searchText, setSearchText] = useState('');
  const selectedValue = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const matches = options.filter(({ label }) => label.toLowerCase().includes(searchText.trim().toLowerCase()));
  const firstMatches = matches.slice(0, MAX_SHOWN_COUNT);
  const shownOptions = options.filter((option) => option.value === selectedValue || firstMatches.includes(option));

  return (
    <Stack gap="md">
      {options.length > MAX_SHOWN_COUNT ? (
        <SearchField label={t(`${textKey}.search`)} value={searchText} onChangeText={setSearchText} />
      ) : null}
      <ChoiceField options={shownOptions} {...fieldProps} />
      {matches.length === 0 ? <Text variant="detail">{t(`${textKey}.noMatch`)}</Text> : null}
      {matches.length > MAX_SHOWN_COUNT ? (
        <Text variant="detail">{t(`${textKey}.moreMatches`, { count: matches.length - MAX_SHOWN_COUNT })}</Text>
      ) : null}
    </Stack>
  );
}
