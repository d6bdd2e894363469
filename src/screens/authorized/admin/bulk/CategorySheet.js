import { useState } from 'react';
import {
  BottomSheet,
  Button,
  Chip,
  ChipRow,
  ErrorNotice,
  Notice,
  TextField,
} from '../../../../components';
import { formatCount } from '../../../../utils/text';

const MAX_CATEGORY_LENGTH = 200;

/** Mount it to open it. An empty category removes the items from theirs. */
export function CategorySheet({
  items,
  categories,
  isLoading,
  errorText,
  onConfirm,
  onClose,
}) {
  const [category, setCategory] = useState('');
  const pendingCount = items.filter(item => item.pendingChange).length;
  return (
    <BottomSheet
      isVisible
      title={`Category for ${formatCount(items.length, 'item')}`}
      footer={
        <>
          <ErrorNotice message={errorText} />
          <Button
            label={category.trim() ? 'Set category' : 'Clear category'}
            variant={category.trim() ? 'primary' : 'secondary'}
            isLoading={isLoading}
            onPress={() => onConfirm(category.trim())}
          />
        </>
      }
      onClose={onClose}
    >
      {categories.length > 0 && (
        <ChipRow wraps>
          {categories.map(name => (
            <Chip
              key={name}
              label={name}
              isSelected={name === category}
              onPress={() => setCategory(name)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label="Category"
        value={category}
        hint="Such as Cardiac or Trauma"
        maxLength={MAX_CATEGORY_LENGTH}
        returnKeyType="done"
        onChangeText={setCategory}
      />
      {pendingCount > 0 && (
        <Notice
          message={`This puts ${formatCount(pendingCount, 'pending change')} on hold for another review.`}
        />
      )}
    </BottomSheet>
  );
}
