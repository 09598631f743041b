import { authRoutes } from '@derkenar/contract';
import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { ApiError } from '../../services/api/errors';
import { requestSignInCode, type CodeRequest } from '../../services/session/signIn';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';

const schema = authRoutes.requestSignInCode.body.pick({ email: true });

/** The form that mails a sign-in code. */
export function useEmailForm(
  onCodeSent: (request: CodeRequest) => void,
): SchemaForm<{ email: string }> {
  const { apiClient } = useSession();
  const [lastRequest, setLastRequest] = useState<CodeRequest>();

  return useSchemaForm({
    schema,
    initialValues: { email: '' },
    onSubmit: async ({ email }) => {
      const previousRequest = lastRequest?.email === email ? lastRequest : undefined;
      const request = await requestSignInCode(apiClient, email, previousRequest?.challenge).catch(
        (error: unknown) => {
          // A reader who went back too soon for a new code can still enter the one they have.
          if (previousRequest && error instanceof ApiError && error.code === 'rate_limited')
            return previousRequest;
          throw error;
        },
      );
      setLastRequest(request);
      onCodeSent(request);
    },
  });
}
