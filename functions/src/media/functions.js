import { z } from 'zod'
import { MAX_ASSET_FRAME_COUNT, MAX_DOWNLOAD_URL_COUNT, MAX_SEGMENT_COUNT } from '@roomtone/domain/assets/layout.js'
import { idSchema } from '@roomtone/domain/entities.js'
import { defineUserAction } from '#functions/common/define-callable.js'
import { completeAssetUpload, confirmAssetSegments, createAsset, deleteMedia } from './asset-uploads.js'
import { finalizeAsset } from './finalize-asset.js'
import { createDownloadUrls, createUploadUrl } from './signed-urls.js'

const MAX_KEY_LENGTH = 256

const keySchema = z.string().max(MAX_KEY_LENGTH)
const assetIdFields = { projectId: idSchema, assetId: idSchema }

export function createMediaFunctions (dependencies) {
  return {
    createAsset: defineUserAction(dependencies, createAsset, { ...assetIdFields, channelCount: z.literal([1, 2]) }),
    createUploadUrl: defineUserAction(dependencies, createUploadUrl, { key: keySchema, sizeBytes: z.int().positive() }),
    createDownloadUrls: defineUserAction(dependencies, createDownloadUrls, { keys: z.array(keySchema).max(MAX_DOWNLOAD_URL_COUNT) }),
    confirmAssetSegments: defineUserAction(dependencies, confirmAssetSegments, {
      ...assetIdFields,
      segmentCount: z.int().min(1).max(MAX_SEGMENT_COUNT)
    }),
    completeAssetUpload: defineUserAction(dependencies, completeAssetUpload, {
      ...assetIdFields,
      frameCount: z.int().min(1).max(MAX_ASSET_FRAME_COUNT)
    }),
    finalizeAsset: defineUserAction(dependencies, finalizeAsset, assetIdFields, { memory: '1GiB', timeoutSeconds: 300, concurrency: 1 }),
    deleteMedia: defineUserAction(dependencies, deleteMedia, { key: keySchema })
  }
}
