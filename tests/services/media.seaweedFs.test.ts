import { testMediaStoreContract } from '../support/mediaStoreContract';

testMediaStoreContract('seaweedS3');
