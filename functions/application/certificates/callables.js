import {
  addCertificateRequestSchema,
  certificateRequestSchema,
  deleteCertificatesRequestSchema,
  importBatchRequestSchema,
  listCertificatesRequestSchema,
  updateCertificateRequestSchema,
  updateCertificatesRequestSchema,
} from '@certleaf/domain';

import { checkNow } from '../checks/checkNow.js';
import { addCertificate } from './addCertificate.js';
import { deleteCertificate, deleteCertificates } from './deleteCertificates.js';
import { importBatch } from './importBatch.js';
import { getCertificate, listCertificates } from './readCertificates.js';
import { updateCertificate, updateCertificates } from './updateCertificates.js';

export const certificateCallables = {
  addCertificate: {
    schema: addCertificateRequestSchema,
    handler: addCertificate,
    isRateLimited: true,
  },
  importBatch: {
    schema: importBatchRequestSchema,
    handler: importBatch,
    isRateLimited: true,
  },
  checkNow: {
    schema: certificateRequestSchema,
    handler: checkNow,
    isRateLimited: true,
  },
  getCertificate: { schema: certificateRequestSchema, handler: getCertificate },
  listCertificates: {
    schema: listCertificatesRequestSchema,
    handler: listCertificates,
  },
  updateCertificate: {
    schema: updateCertificateRequestSchema,
    handler: updateCertificate,
  },
  updateCertificates: {
    schema: updateCertificatesRequestSchema,
    handler: updateCertificates,
  },
  deleteCertificate: {
    schema: certificateRequestSchema,
    handler: deleteCertificate,
  },
  deleteCertificates: {
    schema: deleteCertificatesRequestSchema,
    handler: deleteCertificates,
  },
};
