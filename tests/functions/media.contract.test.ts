import { testMediaStoreContract } from '../support/mediaStoreContract';

testMediaStoreContract('objectStore');
