import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getHealthQuery } from '../../api/auth/auth-queries';
import { createServerAddressSchema } from '../../lib/server-address';
import { useServices } from '../../services/services';
import type { Health } from '../../types/accounts';

interface ServerCheck {
  address: string;
  /** Also discards the result of the previous check. */
  changeAddress: (address: string) => void;
  checkServer: () => void;
  isChecking: boolean;
  addressError: string | undefined;
  connectionError: Error | null;
  reachedServer: (Health & { url: string }) | undefined;
}

/** Checks an address on request. Checking while the user types would contact the hosts named by its prefixes. */
export function useServerCheck(initialAddress: string | undefined): ServerCheck {
  const queryClient = useQueryClient();
  const { defaultServerAddress, allowsPlainHttp } = useServices().connectOptions;
  const [address, setAddress] = useState(initialAddress ?? defaultServerAddress);
  const [addressError, setAddressError] = useState<string>();
  const checkMutation = useMutation({
    mutationFn: async (url: string) => {
      const health = await queryClient.fetchQuery({ ...getHealthQuery(url), staleTime: 0 });
      return { ...health, url };
    },
  });

  function changeAddress(nextAddress: string): void {
    setAddress(nextAddress);
    setAddressError(undefined);
    checkMutation.reset();
  }

  function checkServer(): void {
    const result = createServerAddressSchema(allowsPlainHttp).safeParse(address);
    if (result.success) checkMutation.mutate(result.data);
    else setAddressError(result.error.issues[0]?.message);
  }

  return {
    address,
    changeAddress,
    checkServer,
    isChecking: checkMutation.isPending,
    addressError,
    connectionError: checkMutation.error,
    reachedServer: checkMutation.data,
  };
}
