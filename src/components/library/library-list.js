import { Button, EmptyState, IconButton, ListRow, Row, VirtualList } from '..';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';

// Every `textKey` names a group of texts with the keys used here, such as `questionnaires.library`.

export function EmptyLibrary({ children, icon, textKey }) {
  const { isAdmin } = useUser();

  return (
    <EmptyState
      icon={icon}
      message={t(`${textKey}.${isAdmin ? 'emptyMessage' : 'askAdmin'}`)}
      title={t(`${textKey}.emptyTitle`)}
    >
      {isAdmin ? children : null}
    </EmptyState>
  );
}

function LibraryRow({ description, icon, name, onEdit, onOpen, onRemove, textKey }) {
  const { isAdmin } = useUser();
  const { confirm, showToast } = useFeedback();
  const [removeItem] = useAction(async () => {
    const isConfirmed = await confirm({
      confirmLabel: t('common.remove'),
      isDestructive: true,
      message: t(`${textKey}.removeMessage`, { name }),
      title: t(`${textKey}.removeTitle`),
    });

    if (isConfirmed) {
      await onRemove();
      showToast(t(`${textKey}.removed`));
    }
  });

  const renderButton = (label, variant, onPress) => (
    <Button isCompact accessibilityLabel={`${label} ${name}`} label={label} variant={variant} onPress={onPress} />
  );
  const actions = (
    <Row gap="sm">
      {renderButton(t(`${textKey}.open`), 'text', onOpen)}
      {isAdmin ? renderButton(t('common.edit'), 'tonal', onEdit) : null}
      {isAdmin ? (
        <IconButton
          color="textSecondary"
          icon="trash-can-outline"
          label={`${t('common.remove')} ${name}`}
          onPress={removeItem}
        />
      ) : null}
    </Row>
  );

  return <ListRow icon={icon} subtitle={description} title={name} trailing={actions} />;
}

/** A tab of the library. `getRowProps(item)` returns `{ name, description, onOpen, onEdit, onRemove }`. */
export function LibraryList({ getRowProps, icon, query, textKey }) {
  return (
    <VirtualList
      empty={<EmptyLibrary icon={icon} textKey={textKey} />}
      items={query.currentData ?? []}
      query={query}
      renderItem={(item) => <LibraryRow icon={icon} textKey={textKey} {...getRowProps(item)} />}
    />
  );
}
