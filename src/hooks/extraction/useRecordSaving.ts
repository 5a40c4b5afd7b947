import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { isSameVersion } from '../../domain/sync/versions';
import type { ContactContent } from '../../types/contact';
import type { Memo, MemoText } from '../../types/memo';
import { showToast } from '../../utils/toast';

type RecordSaving = {
  saveContact: (content: ContactContent) => void;
  /** Updates `previousVersion` unless it has since been edited or deleted, and otherwise creates a memo. */
  saveMemo: (text: MemoText, previousVersion?: Memo) => Memo;
};

/** Saves a contact or a memo from outside its tool, with a toast that opens it. */
export function useRecordSaving(): RecordSaving {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { contacts, memos } = useStores().collections;

  function isStoredVersion(version: Memo): boolean {
    const storedVersion = memos.getRecord(version.id);
    return storedVersion !== undefined && isSameVersion(storedVersion, version);
  }

  return {
    saveContact(content) {
      const contactId = contacts.createRecord(content).id;
      showToast(t('extraction.contact.saved'), {
        label: t('common.open'),
        onPress: () =>
          navigation.dispatch(
            StackActions.push('ContactDetail', { contactId }),
          ),
      });
    },
    saveMemo(text, previousVersion) {
      const memo =
        previousVersion && isStoredVersion(previousVersion)
          ? memos.updateRecord(previousVersion.id, text)
          : memos.createRecord({ ...text, createdAt: clock.getWallTimeMs() });
      showToast(t('extraction.memo.saved'), {
        label: t('common.open'),
        onPress: () =>
          navigation.dispatch(
            StackActions.push('MemoEditor', { memoId: memo.id }),
          ),
      });
      return memo;
    },
  };
}
