import { StyleSheet, View } from 'react-native';

import { TagsField } from '../../components/certificates/TagsField.js';
import { Card } from '../../components/ui/Card.js';
import { FieldLabel, TextField } from '../../components/ui/TextField.js';

export function OrganizeCard({ form }) {
  return (
    <Card title="Organize">
      <TextField
        label="Label"
        isOptional
        placeholder="Storefront"
        value={form.label}
        error={form.errors.label}
        returnKeyType="done"
        editable={!form.isSaving}
        onChangeText={form.setLabel}
        onSubmitEditing={form.submitForm}
      />
      <View style={styles.tags}>
        <FieldLabel label="Tags" isOptional />
        <TagsField
          draft={form.tagDraft}
          tagLists={[form.savedTags]}
          knownTags={form.knownTags}
          editable={!form.isSaving}
          onChange={form.setTagDraft}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { gap: 3 },
});
