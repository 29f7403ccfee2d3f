import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { Field, Select } from '../../components/form';
import { FieldGroup } from '../../components/records';

/** A record's `branchSettings`. `children(path, branch)` draws one branch's fields, which start as `blank`. */
export const BranchDifferences = ({ control, path = '', branches, blank, children }) => {
  const { t } = useTranslation();
  const name = `${path}branchSettings`;
  const { fields, append, remove } = useFieldArray({ control, name });
  const others = branches.filter(({ id }) => !fields.some(({ branchId }) => branchId === id));

  return (
    <>
      {fields.map(({ id, branchId }, index) => {
        const branch = branches.find((each) => each.id === branchId);
        if (!branch) return null;
        const label = t('menu.removeNamed', { name: branch.name });
        return (
          <FieldGroup
            key={id}
            title={branch.name}
            actions={<IconButton icon="trash-outline" label={label} onPress={() => remove(index)} />}
          >
            {children(`${name}.${index}.`, branch)}
          </FieldGroup>
        );
      })}
      {branches.length > 1 && others.length > 0 && (
        <Field label={t('menu.differsIn')}>
          <Select
            label={t('menu.differsIn')}
            placeholder={t('manage.chooseBranch')}
            options={others.map((branch) => ({
              value: branch.id,
              label: branch.name,
              detail: branch.currency,
            }))}
            onChange={(branchId) => append({ branchId, stockItemId: null, ...blank }, { shouldFocus: false })}
          />
        </Field>
      )}
    </>
  );
};
