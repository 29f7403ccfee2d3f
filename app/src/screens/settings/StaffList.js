import { ROLES } from '@cloud-pos/core/access';
import { newStaffSchema, staffSchema } from '@cloud-pos/core/records/staff';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, MultiSelectField, TextField } from '../../components/form';
import { FieldRow, RecordList } from '../../components/records';
import { currentUser, useSession } from '../../stores/sessionStore';
import { PinField } from '../auth/CredentialFields';
import { listWords } from './listWords';
import { refreshNames } from './refreshNames';

const StaffFields = ({ control, branches, hasPin }) => {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <FieldRow>
        <TextField control={control} name="name" label={t('common.name')} autoComplete="off" />
        <PinField
          control={control}
          label={t('auth.pin')}
          hint={t(hasPin ? 'settings.staff.keepPin' : 'auth.pinHint')}
          autoComplete="new-password"
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="role"
        label={t('settings.staff.role')}
        hint={t(`settings.staff.can.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
      />
      {role !== 'admin' && (
        <MultiSelectField
          control={control}
          name="branchIds"
          label={t('settings.staff.branches')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
};

export const StaffList = ({ branch, branches }) => {
  const { t } = useTranslation();
  const myId = useSession((session) => currentUser(session)?.id);
  const placesOf = ({ role, branchIds }) =>
    role === 'admin'
      ? t('menu.promotions.everyBranch')
      : branches
          .filter(({ id }) => branchIds.includes(id))
          .map(({ name }) => name)
          .join(t('common.listSeparator'));

  return (
    <RecordList
      path="/staff"
      icon="person-outline"
      words={{
        ...listWords(t, 'staff'),
        search: t('common.search'),
        deleteMessage: t('settings.staff.deleteMessage'),
      }}
      minCardWidth={300}
      row={(member) => ({
        title: member.name,
        detail: placesOf(member),
        badges: [
          { tone: 'accent', label: t(`common.role.${member.role}`) },
          !member.hasPin && { tone: 'warning', label: t('settings.staff.noPin') },
        ],
      })}
      onSaved={refreshNames}
      form={{
        schema: staffSchema,
        createSchema: newStaffSchema,
        blank: { name: '', pin: '', role: 'cashier', branchIds: branch ? [branch.id] : [] },
        canDelete: ({ id }) => id !== myId,
        fields: ({ control }, member) => (
          <StaffFields control={control} branches={branches} hasPin={member?.hasPin} />
        ),
      }}
    />
  );
};
