import { deduplicateTags } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import {
  countTagged,
  parseTagDraft,
  toggleTag,
} from '../../domain/certificates/tagDraft.js';
import { Button } from '../ui/Button.js';
import { Chip, ChipGroup } from '../ui/Chip.js';
import { FieldMessage } from '../ui/FieldMessage.js';
import { InputBox } from '../ui/TextField.js';

function TagChip({ tag, taggedCount, totalCount, ...chipProps }) {
  const isSelected = taggedCount === totalCount;
  const isMixed = taggedCount > 0 && !isSelected;
  return (
    <Chip
      label={isMixed ? `${tag} · ${taggedCount} of ${totalCount}` : tag}
      accessibilityRole="checkbox"
      aria-checked={isMixed ? 'mixed' : isSelected}
      isSelected={isSelected}
      {...chipProps}
    />
  );
}

/**
 * A chip for each of knownTags, and a field for a new one. draft is like
 * EMPTY_TAG_DRAFT; tagLists has the saved tags of each edited certificate.
 */
export function TagsField({
  draft,
  tagLists,
  knownTags,
  editable = true,
  onChange,
}) {
  const { changes, error } = parseTagDraft(draft, tagLists, knownTags);
  const isTyping = draft.newTagText !== null;
  const setNewTagText = newTagText => onChange({ ...draft, newTagText });

  function addNewTag() {
    if (!error) {
      onChange({ ...changes, newTagText: null });
    }
  }

  return (
    <View style={styles.field}>
      <ChipGroup>
        {deduplicateTags([...knownTags, ...draft.addedTags]).map(tag => (
          <TagChip
            key={tag}
            tag={tag}
            taggedCount={countTagged(draft, tagLists, tag)}
            totalCount={tagLists.length}
            disabled={!editable}
            onPress={() => onChange(toggleTag(draft, tagLists, tag))}
          />
        ))}
        {!isTyping && (
          <Chip
            label="New"
            accessibilityLabel="New tag"
            icon="plus"
            disabled={!editable}
            onPress={() => setNewTagText('')}
          />
        )}
      </ChipGroup>
      {isTyping && (
        <InputBox
          value={draft.newTagText}
          placeholder="Client or project"
          accessibilityLabel="Tag name"
          autoCorrect={false}
          autoFocus
          returnKeyType="done"
          editable={editable}
          hasError={Boolean(error)}
          trailing={
            <Button
              label="Add"
              accessibilityLabel="Add tag"
              variant="text"
              isCompact
              disabled={!editable || Boolean(error)}
              onPress={addNewTag}
            />
          }
          onChangeText={setNewTagText}
          onSubmitEditing={addNewTag}
        />
      )}
      {error ? <FieldMessage>{error}</FieldMessage> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
