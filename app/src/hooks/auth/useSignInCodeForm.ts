import { authRoutes, SIGN_IN_CODE_LENGTH } from '@derkenar/contract';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../context/SessionContext';
import { verifySignInCode, type CodeRequest } from '../../services/session/signIn';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';

const schema = authRoutes.verifySignInCode.body.pick({ code: true });

/** The form that exchanges a mailed code for a session. The last digit submits it. */
export function useSignInCodeForm(request: CodeRequest): SchemaForm<{ code: string }> {
  const { apiClient, signIn } = useSession();
  const form = useSchemaForm({
    schema,
    initialValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code', account_deleted: 'code' },
    onSubmit: async ({ code }) => signIn(await verifySignInCode(apiClient, request, code)),
  });

  const { code } = form.values;
  const submitForm = useEffectEvent(form.submitForm);
  useEffect(() => {
    if (code.length === SIGN_IN_CODE_LENGTH) submitForm();
  }, [code]);

  return form;
}
