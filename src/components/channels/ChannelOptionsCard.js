import { StyleSheet, View } from 'react-native';

import { TagsField } from '../certificates/TagsField.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { FieldLabel, TextField } from '../ui/TextField.js';

/** options is the value of useChannelOptions. Tags appear once any exists. */
export function ChannelOptionsCard({ options, namePlaceholder }) {
  const { knownTags, scope } = options;

  return (
    <Card>
      <TextField
        label="Name"
        isOptional
        placeholder={namePlaceholder}
        error={options.nameError}
        value={options.nameText}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={options.setNameText}
      />
      {knownTags.length > 0 && (
        <View style={styles.tags}>
          <FieldLabel label="Only these tags" isOptional />
          <TagsField
            draft={options.tagDraft}
            tagLists={[options.savedTags]}
            knownTags={knownTags}
            onChange={options.setTagDraft}
          />
          {scope && (
            <AppText variant="caption" tone={scope.tone}>
              {scope.text}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { gap: 3 },
});
