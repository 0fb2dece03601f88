import { startTransition, useOptimistic } from 'react';

import { SearchField } from '../../components/ui/SearchField.js';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';

/** A keystroke renders only this field at once; the next one can interrupt the rows. */
export function ListSearchField({ searchText, hasTags, onSearch }) {
  const [typedText, setTypedText] = useOptimistic(searchText);
  const placeholder = hasTags
    ? 'Search domain, label, tag or issuer'
    : 'Search domain, label or issuer';

  function handleChangeText(text) {
    startTransition(() => {
      setTypedText(text);
      onSearch(text);
    });
  }

  return (
    <SearchField
      placeholder={useIsNarrow() ? 'Search' : placeholder}
      value={typedText}
      onChangeText={handleChangeText}
    />
  );
}
