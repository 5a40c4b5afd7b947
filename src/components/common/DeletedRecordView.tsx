import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS, type ToolId } from '../../constants/tools';
import { StateView } from './StateView';

type DeletedRecordViewProps = { toolId: ToolId };

/** The state of a screen whose record was deleted, here or on another device. */
export function DeletedRecordView({
  toolId,
}: DeletedRecordViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accent, routeName } = TOOLS[toolId];
  return (
    <StateView
      icon="trash"
      accent={accent}
      title={t('common.deletedRecord.title')}
      message={t('common.deletedRecord.message')}
      action={{
        label: t('common.deletedRecord.openTool', {
          tool: t(`tools.${toolId}`),
        }),
        onPress: () => navigation.dispatch(StackActions.popTo(routeName)),
      }}
    />
  );
}
