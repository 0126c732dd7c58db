// This file is generated from server/openapi.json.

export const limits = {
  "profilesPerAccount": 20,
  "linksPerProfile": 50,
  "itemsPerProfile": 100,
  "pagesPerProfile": 20,
  "bioRevisionsPerProfile": 20,
  "handleMinLength": 3,
  "handleMaxLength": 30,
  "slugMaxLength": 60,
  "emailMaxLength": 254,
  "linkUrlMaxLength": 2048,
  "priceMaxMinor": 99999999999,
  "jsonBodyMaxBytes": 512000,
  "imageMaxBytes": 5000000,
  "imageMaxPixels": 50000000,
  "imageSizePixels": 512,
  "codeLength": 6,
  "codeMaxAttempts": 5,
  "codeLifetimeSeconds": 600,
  "codeResendSeconds": 60,
  "codesPerEmailPerHour": 5,
  "codesPerEmailPerDay": 20,
  "codesPerIpPerHour": 60,
  "requestsPerSessionPerMinute": 600,
  "sessionIdleDays": 180,
  "accountPurgeDays": 21
} as const;

export const patterns = {
  "slug": "^[a-z0-9]+(?:-[a-z0-9]+)*$",
  "email": "^[a-z0-9_'+-]+(?:\\.[a-z0-9_'+-]+)*@(?:[a-z0-9][a-z0-9-]*\\.)+[a-z][a-z0-9-]+$"
} as const;

export const textRules = {
  "displayName": {
    "minLength": 0,
    "maxLength": 60,
    "maxBytes": 4000,
    "multiline": false
  },
  "tagline": {
    "minLength": 0,
    "maxLength": 100,
    "maxBytes": 4000,
    "multiline": false
  },
  "bio": {
    "minLength": 0,
    "maxLength": 300,
    "maxBytes": 16000,
    "multiline": true
  },
  "linkTitle": {
    "minLength": 1,
    "maxLength": 80,
    "maxBytes": 4000,
    "multiline": false
  },
  "itemName": {
    "minLength": 1,
    "maxLength": 80,
    "maxBytes": 4000,
    "multiline": false
  },
  "itemDescription": {
    "minLength": 0,
    "maxLength": 1000,
    "maxBytes": 40000,
    "multiline": true
  },
  "pageTitle": {
    "minLength": 1,
    "maxLength": 80,
    "maxBytes": 4000,
    "multiline": false
  },
  "pageBody": {
    "minLength": 0,
    "maxLength": 10000,
    "maxBytes": 128000,
    "multiline": true
  },
  "addressLine": {
    "minLength": 0,
    "maxLength": 120,
    "maxBytes": 5000,
    "multiline": false
  },
  "city": {
    "minLength": 0,
    "maxLength": 80,
    "maxBytes": 4000,
    "multiline": false
  },
  "featureRequestTitle": {
    "minLength": 1,
    "maxLength": 120,
    "maxBytes": 5000,
    "multiline": false
  },
  "featureRequestDetails": {
    "minLength": 0,
    "maxLength": 2000,
    "maxBytes": 80000,
    "multiline": true
  },
  "deviceName": {
    "minLength": 0,
    "maxLength": 120,
    "maxBytes": 5000,
    "multiline": false
  }
} as const;
