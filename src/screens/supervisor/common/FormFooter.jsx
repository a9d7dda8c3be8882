import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { ContentColumn } from '../../../components/ContentColumn.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { FormError } from '../../../components/forms/FormError.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { spacing } from '../../../theme/index.js';

/** A long form's submit button, under the reason for a failed save so that it is never out of view. */
export function FormFooter({ control, note, warning, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {(errors.root?.server || warning) && (
        <ContentColumn style={styles.notices}>
          {warning && (
            <Notice role="alert" tone="warning">
              {warning}
            </Notice>
          )}
          <FormError control={control} />
        </ContentColumn>
      )}
      <Footer note={!errors.root?.server && note}>
        <Button loading={isSubmitting} {...buttonProps} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
