import { useFormik } from 'formik';
import { useState } from 'react';
import { EMPTY_SCHEDULE, type Dog, type NewDog } from '@/lib/billing/dog';
import { parseDogFields, type DogFieldErrors, type DogFields } from '@/lib/forms/dog-form';
import { useFormatters } from './use-formatters';
import { useSettings, useToday } from './use-session';

export interface DogFieldsState {
  values: DogFields;
  /** The errors of the fields that the owner has changed or left. */
  errors: DogFieldErrors;
  /** Null while any field is invalid. */
  validDog: NewDog | null;
  isDirty: boolean;
  setField<Field extends keyof DogFields>(field: Field, value: DogFields[Field]): void;
  markTouched(field: keyof DogFields): void;
}

/** The Dog editor's form state, for `dog` or else for a new dog in `initialColor`. */
export function useDogFields(dog: Dog | undefined, initialColor: string): DogFieldsState {
  const today = useToday();
  const { currency } = useSettings();
  const { formatEditableAmount } = useFormatters();
  const [initialValues] = useState<DogFields>({
    name: dog?.name ?? '',
    color: dog?.color ?? initialColor,
    regularRate: dog ? formatEditableAmount(dog.regularRate) : '',
    secondRate: dog ? formatEditableAmount(dog.secondRate) : '',
    schedule: dog?.schedule ?? EMPTY_SCHEDULE,
    countFrom: dog?.countFrom ?? today,
  });
  const [isSecondRateLinked, setIsSecondRateLinked] = useState(
    dog?.regularRate === dog?.secondRate,
  );
  // The editor's Save command takes the place of Formik's submit step.
  const formik = useFormik({ initialValues, onSubmit: () => undefined });

  // Validation runs on each render because its rules depend on today's date, not only on the values.
  const { values, touched } = formik;
  const result = parseDogFields(values, { currency, today, isNewDog: !dog });

  function getVisibleError<Field extends keyof DogFieldErrors>(
    field: Field,
  ): DogFieldErrors[Field] {
    const isVisited = touched[field] || values[field] !== initialValues[field];
    return isVisited ? result.errors[field] : undefined;
  }

  return {
    values,
    errors: {
      name: getVisibleError('name'),
      regularRate: getVisibleError('regularRate'),
      secondRate: isSecondRateLinked ? undefined : getVisibleError('secondRate'),
      countFrom: result.errors.countFrom,
    },
    validDog: result.dog,
    isDirty: formik.dirty,
    setField(field, value) {
      void formik.setFieldValue(field, value);
      if (field === 'secondRate') setIsSecondRateLinked(false);
      if (field === 'regularRate' && isSecondRateLinked)
        void formik.setFieldValue('secondRate', value);
    },
    markTouched: (field) => void formik.setFieldTouched(field),
  };
}
