import {
  PRINTER_BUZZERS,
  PRINTER_PROTOCOLS,
  PRINTER_ROLES,
  PRINTER_WIDTHS_DOTS,
} from '@cloud-pos/core/records/branches';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, IntegerField, SelectField, SwitchField, TextField } from '../../components/form';
import { FieldRow, useRecord } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';

const PROTOCOL_NAMES = { escpos: 'ESC/POS', tspl: 'TSPL' };

/** The stations that the branch lists, and any that only an item or this printer names. */
function stationsOf(menu, current) {
  const listed = menu?.branch.stations ?? [];
  const names = new Set([
    ...listed.map(({ name }) => name),
    ...(menu?.items ?? []).map((item) => item.station),
    current,
  ]);
  return [...names]
    .filter(Boolean)
    .map((name) => listed.find((station) => station.name === name) ?? { name });
}

export const PrinterFields = ({ form: { control, setValue }, branchId, printerId }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const [role, protocol, station] = useWatch({ control, name: ['role', 'protocol', 'station'] });
  const { data: menu } = useRecord(`/branches/${branchId}/menu`);
  const isLabel = role === 'label';
  useEffect(() => {
    if (!isLabel) setValue('protocol', 'escpos');
  }, [isLabel, setValue]);

  const field = (name) => ({ control, name, label: t(`printers.fields.${name}`) });
  const choices = (values, labelOf) => values.map((value) => ({ value, label: labelOf(value) }));
  const backups = (menu?.printers ?? []).filter(
    ({ id, role: its }) => id !== printerId && (isLabel || its !== 'label'),
  );

  return (
    <>
      <TextField {...field('name')} />
      <FieldRow>
        <TextField
          {...field('ip')}
          ltr
          placeholder="192.168.1.50"
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="url"
        />
        <IntegerField {...field('port')} />
      </FieldRow>
      <ChoiceField
        {...field('role')}
        options={choices(PRINTER_ROLES, (value) => t(`printers.roles.${value}`))}
      />
      {role !== 'receipt' && (
        <SelectField
          {...field('station')}
          options={[
            { value: null, label: t('printers.otherStations'), detail: t('printers.otherStationsHint') },
            ...stationsOf(menu, station).map((option) => ({ value: option.name, label: nameOf(option) })),
          ]}
        />
      )}
      {isLabel && (
        <>
          <ChoiceField
            {...field('protocol')}
            hint={t('printers.protocolHint')}
            options={choices(PRINTER_PROTOCOLS, (value) => PROTOCOL_NAMES[value])}
          />
          <FieldRow>
            <IntegerField {...field('labelWidthMm')} />
            <IntegerField {...field('labelHeightMm')} />
          </FieldRow>
        </>
      )}
      {protocol !== 'tspl' && (
        <ChoiceField
          {...field('widthDots')}
          options={choices(PRINTER_WIDTHS_DOTS, (value) => t(`printers.widths.${value}`))}
        />
      )}
      <ChoiceField
        {...field('language')}
        options={choices([null, 'en', 'ar'], (value) => t(`printers.languages.${value ?? 'till'}`))}
      />
      {role === 'receipt' && <SwitchField {...field('drawer')} />}
      {role === 'kitchen' && (
        <ChoiceField
          {...field('buzzer')}
          options={choices(PRINTER_BUZZERS, (value) => t(`printers.buzzers.${value}`))}
        />
      )}
      {backups.length > 0 && (
        <SelectField
          {...field('backupPrinterId')}
          hint={t('printers.backupHint')}
          options={[
            { value: null, label: t('printers.noBackup') },
            ...backups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
    </>
  );
};
