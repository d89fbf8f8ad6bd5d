import {useField, useFormikContext} from 'formik';
import {getIn} from 'formik';
import {createContext, useCallback, useContext, useEffect, useRef, type ReactElement} from 'react';
import {TextInput} from 'react-native';
import {TextField, type TextFieldProps} from './TextField';

/** The mounted inputs of one form by field name, in mount order. */
export const FormInputsContext = createContext(new Map<string, TextInput>());

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'ref'> {
  name: string;
  /** The field that the return key focuses. Without it the return key closes the keyboard. */
  nextField?: string;
}

/** A `TextField` bound to the string field `name` of the enclosing formik form. */
export function FormTextField({
  name,
  nextField,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps): ReactElement {
  const [{value}, {error, touched}, {setValue, setTouched}] = useField<string>(name);
  const {submitCount, isSubmitting, errors} = useFormikContext();
  const inputsByName = useContext(FormInputsContext);
  const handledSubmitCount = useRef(submitCount);

  const registerInput = useCallback(
    (input: TextInput | null): void => {
      if (input) {
        inputsByName.set(name, input);
      } else {
        inputsByName.delete(name);
      }
    },
    [inputsByName, name],
  );

  // Focusing the first invalid field after a failed submit scrolls its error into view.
  useEffect(() => {
    if (isSubmitting || submitCount === handledSubmitCount.current) {
      return;
    }
    handledSubmitCount.current = submitCount;
    if ([...inputsByName.keys()].find(fieldName => getIn(errors, fieldName)) === name) {
      inputsByName.get(name)?.focus();
    }
  }, [errors, inputsByName, isSubmitting, name, submitCount]);

  const isErrorVisible = submitCount > 0 || (touched && value !== '');
  return (
    <TextField
      ref={registerInput}
      value={value}
      error={isErrorVisible ? error : undefined}
      returnKeyType={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextField && inputsByName.get(nextField)?.focus()}
      {...props}
      onChangeText={text => {
        setValue(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        setTouched(true);
        onBlur?.(event);
      }}
    />
  );
}
