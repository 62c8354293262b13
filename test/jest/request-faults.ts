import axios, { AxiosError, type AxiosResponse } from 'axios';

// Call these after the app has started, since createFakeNetwork resets the adapter. A pattern matches "POST /rooms".

type Interceptor = (sendRequest: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

/** Passes the app's matching requests through `interceptor`. Returns the function that stops doing so. */
export function interceptRequests(pattern: RegExp, interceptor: Interceptor): () => void {
  const adapter = axios.getAdapter(axios.defaults.adapter);
  let isActive = true;
  axios.defaults.adapter = (config) => {
    const isMatch = isActive && pattern.test(`${config.method?.toUpperCase()} ${config.url}`);
    return isMatch ? interceptor(() => adapter(config)) : adapter(config);
  };
  return () => void (isActive = false);
}

function rejectWithNetworkError(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

/** Matching requests never reach the server. */
export function dropRequests(pattern: RegExp): () => void {
  return interceptRequests(pattern, rejectWithNetworkError);
}

/** The server handles matching requests, and the app sees a network error. */
export function dropResponses(pattern: RegExp): () => void {
  return interceptRequests(pattern, (sendRequest) => sendRequest().then(rejectWithNetworkError));
}

/** Withholds matching responses until `release`. `firstResponse` resolves when the server has answered one. */
export function holdResponses(pattern: RegExp): { firstResponse: Promise<void>; release: () => void } {
  let release = () => {};
  let reportResponse = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const firstResponse = new Promise<void>((resolve) => (reportResponse = resolve));
  interceptRequests(pattern, async (sendRequest) => {
    const response = await sendRequest();
    reportResponse();
    await released;
    return response;
  });
  return { firstResponse, release };
}
