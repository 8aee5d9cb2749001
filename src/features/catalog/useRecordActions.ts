import type {MenuAction} from '../../components/overlay/ActionMenuSheet';
import {useConfirm} from '../../components/overlay/ConfirmContext';
import {useToast} from '../../components/overlay/ToastContext';
import {getErrorMessage} from '../../services/errorMessages';
import {useWrite} from '../../sync/useWrite';

const OPERATIONS = {
  supplier: {update: 'updateSupplier', delete: 'deleteSupplier'},
  product: {update: 'updateProduct', delete: 'deleteProduct'},
} as const;

interface CatalogRecord {
  id: string;
  name: string;
  archived: boolean;
}

interface RecordActions {
  /** Archive for an active record, and Restore for an archived one. */
  getArchiveAction(record: CatalogRecord): MenuAction;
  getDeleteAction(record: CatalogRecord, onDeleted: () => void): MenuAction;
}

/** The actions that suppliers and products share, in a form that menus, swipe rows and banners accept. */
export function useRecordActions(recordType: keyof typeof OPERATIONS): RecordActions {
  const submitWrite = useWrite();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const operations = OPERATIONS[recordType];

  async function setArchived(record: CatalogRecord, archived: boolean): Promise<void> {
    const {id, name} = record;
    const result = await submitWrite(operations.update, {id, body: {archived}}, {label: name});
    if (result.status === 'rejected')
      return showToast({tone: 'danger', message: getErrorMessage(result.error)});
    showToast({
      message: `${name} ${archived ? 'archived' : 'restored'}`,
      action: archived ? {label: 'Undo', onPress: () => setArchived(record, false)} : undefined,
    });
  }

  async function deleteRecord({id, name}: CatalogRecord, onDeleted: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `This can’t be undone. To keep the ${recordType}’s details, archive it instead.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDeleted();
    const result = await submitWrite(operations.delete, {id}, {label: name});
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
    else showToast({message: `${name} deleted`});
  }

  return {
    getArchiveAction: record => ({
      ...(record.archived
        ? {label: 'Restore', icon: 'arrow-undo-outline', description: 'Shows it in your lists again'}
        : {
            label: 'Archive',
            icon: 'archive-outline',
            description: 'Hides it from lists and keeps its history',
          }),
      onPress: () => setArchived(record, !record.archived),
    }),
    getDeleteAction: (record, onDeleted) => ({
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteRecord(record, onDeleted),
    }),
  };
}
