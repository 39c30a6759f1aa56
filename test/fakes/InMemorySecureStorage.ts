import type { SecureStorage } from '@/services/SecureStorage';

export class InMemorySecureStorage implements SecureStorage {
  token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async removeToken(): Promise<void> {
    this.token = null;
  }
}
