import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { z } from 'zod';

import { SubmitButton } from '@/components/forms';
import { RuntimeContext } from '@/contexts/services-context';
import { FormatterContext, MembershipContext } from '@/contexts/session-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { Formatter } from '@/lib/formatter';
import { createI18n } from '@/lib/i18n';

import { pressControl } from './screen-actions';
import { TestDevice } from './test-device';

const GROUP = { currency: 'TRY', timeZone: 'Europe/Istanbul', areaUnit: 'decare' } as const;

/** Renders a form whose only field is `Field`, labelled "Field". */
export function renderField(
  Field,
  {
    language = 'en',
    schema = z.any(),
    defaultValue,
    serviceOverrides,
    isRepeatable = true,
    ...fieldProps
  } = {},
) {
  const i18n = createI18n(language);
  const services = { ...new TestDevice().services, ...serviceOverrides };
  const onSubmit = jest.fn();

  function Form() {
    const { control, submission } = useSchemaForm({
      schema: z.object({ value: schema }),
      defaultValues: { value: defaultValue },
      onSubmit,
    });
    return (
      <>
        <Field control={control} name="value" label="Field" {...fieldProps} />
        <SubmitButton isRepeatable={isRepeatable} submission={submission} label="Submit" />
      </>
    );
  }

  render(
    <RuntimeContext value={{ services }}>
      <I18nextProvider i18n={i18n}>
        <MembershipContext value={{ group: GROUP }}>
          <FormatterContext value={new Formatter(language, GROUP, i18n.t)}>
            <Form />
          </FormatterContext>
        </MembershipContext>
      </I18nextProvider>
    </RuntimeContext>,
    { wrapper: GestureHandlerRootView },
  );

  return {
    onSubmit,
    /** Returns the submitted value, or undefined when validation fails. */
    async submitValue() {
      await pressControl('Submit');
      await screen.findByRole('button', { name: 'Submit', disabled: false });
      return onSubmit.mock.lastCall?.[0].value;
    },
  };
}
