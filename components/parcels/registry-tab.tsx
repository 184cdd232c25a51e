import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Notice, Row, ScrollScreen } from '@/components/design-system';
import { SubmitButton, TextField } from '@/components/forms';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { RegistryForm } from '@/hooks/use-registry-form';

export function RegistryTab({
  form: { control, submission, duplicate },
}: {
  form: RegistryForm;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = duplicate ? (
    <>
      <Notice
        tone="warning"
        text={t(`parcels.registry.duplicate.${duplicate.status}`, { name: duplicate.name })}
      />
      <Button
        size="large"
        kind="outline"
        label={t('parcels.registry.openDuplicate')}
        onPress={() => navigation.push('ParcelDetail', { id: duplicate.id })}
      />
    </>
  ) : (
    <SubmitButton isRepeatable submission={submission} label={t('parcels.registry.submit')} />
  );
  return (
    <ScrollScreen footer={footer}>
      {(['province', 'district', 'neighbourhood'] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          preset="name"
          label={t(`parcels.registry.${name}`)}
          isRequired
        />
      ))}
      <Row gap="md" style={styles.numbers}>
        {(['block', 'parcelNo'] as const).map((name) => (
          <Column key={name} isFlexible>
            <TextField
              control={control}
              name={name}
              preset="digits"
              label={t(`parcels.registry.${name}`)}
              hint={t(`parcels.registry.hints.${name}`)}
              isRequired={name === 'parcelNo'}
            />
          </Column>
        ))}
      </Row>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-start' } });
