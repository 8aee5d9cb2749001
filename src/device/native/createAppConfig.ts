import type {AppConfig} from '../../config';

export function createAppConfig({apiUrl, isDebugBuild}: {apiUrl: string; isDebugBuild: boolean}): AppConfig {
  const schemes = isDebugBuild ? ['https://', 'http://'] : ['https://'];
  if (!schemes.some(scheme => apiUrl.startsWith(scheme))) {
    throw new Error(`API_URL "${apiUrl}" must start with ${schemes.join(' or ')}`);
  }
  return {apiUrl: apiUrl.replace(/\/+$/, '')};
}
