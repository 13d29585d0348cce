SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public."codeSends" (
    id uuid NOT NULL,
    "phoneHash" text NOT NULL,
    "sentAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.comments (
    id uuid NOT NULL,
    "requestId" uuid NOT NULL,
    "authorId" uuid NOT NULL,
    body text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.confirmations (
    id uuid NOT NULL,
    "installmentId" uuid NOT NULL,
    "leaseId" uuid NOT NULL,
    "landlordId" uuid NOT NULL,
    "tenantId" uuid,
    source text NOT NULL,
    amount bigint NOT NULL,
    "dueAmount" bigint NOT NULL,
    waived bigint DEFAULT 0 NOT NULL,
    shortfall text,
    "paidOn" date NOT NULL,
    method text NOT NULL,
    note text,
    "receiptPath" text,
    "receiptHash" text,
    status text NOT NULL,
    "rejectReason" text,
    "reverseReason" text,
    "reviewedAt" timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL,
    CONSTRAINT confirmations_amount_check CHECK ((amount >= 0))
);
CREATE TABLE public."documentCounters" (
    id text NOT NULL,
    issued integer NOT NULL
);
CREATE TABLE public.documents (
    id uuid NOT NULL,
    "landlordId" uuid NOT NULL,
    "leaseId" uuid,
    "confirmationId" uuid,
    "tenantId" uuid,
    type text NOT NULL,
    number text NOT NULL,
    amount bigint NOT NULL,
    "issueDate" date NOT NULL,
    "pdfPath" text,
    "issuerName" text,
    "accountName" text,
    "voidedAt" timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.files (
    id text NOT NULL,
    "uploaderId" uuid NOT NULL,
    source text NOT NULL,
    "contentType" text NOT NULL,
    hash text NOT NULL,
    "looseSince" timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public."idempotencyKeys" (
    id text NOT NULL,
    "userId" uuid NOT NULL,
    "leaseId" uuid,
    "requestHash" text NOT NULL,
    reply text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.installments (
    id uuid NOT NULL,
    "leaseId" uuid NOT NULL,
    "landlordId" uuid NOT NULL,
    seq integer NOT NULL,
    "dueDate" date NOT NULL,
    amount bigint NOT NULL,
    status text NOT NULL,
    paid bigint DEFAULT 0 NOT NULL,
    waived bigint DEFAULT 0 NOT NULL,
    balance bigint NOT NULL,
    "paidAt" date,
    "retiredAt" timestamp with time zone,
    CONSTRAINT installments_balance_check CHECK ((balance >= 0))
);
CREATE TABLE public."jobRuns" (
    id text NOT NULL,
    "lastDay" date NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."leaseDeclines" (
    id uuid NOT NULL,
    "leaseId" uuid NOT NULL,
    "userId" uuid NOT NULL
);
CREATE TABLE public.leases (
    id uuid NOT NULL,
    "unitId" uuid NOT NULL,
    "landlordId" uuid NOT NULL,
    "tenantPhone" text,
    "typedTenantName" text,
    "searchText" text NOT NULL,
    "tenantId" uuid,
    "shownTenantId" uuid,
    "linkedOn" date,
    "startDate" date NOT NULL,
    "endDate" date NOT NULL,
    "rentAmount" bigint NOT NULL,
    frequency text NOT NULL,
    "lastPeriod" text,
    deposit bigint NOT NULL,
    "terminatedOn" date,
    "declinedAt" timestamp with time zone,
    paid bigint DEFAULT 0 NOT NULL,
    waived bigint DEFAULT 0 NOT NULL,
    remaining bigint DEFAULT 0 NOT NULL,
    credit bigint DEFAULT 0 NOT NULL,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.notifications (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "leaseId" uuid NOT NULL,
    role text NOT NULL,
    event text NOT NULL,
    "targetType" text NOT NULL,
    "targetId" uuid NOT NULL,
    details text NOT NULL,
    "reminderKey" text,
    "readAt" timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.offers (
    id uuid NOT NULL,
    "unitId" uuid NOT NULL,
    "landlordId" uuid NOT NULL,
    "leaseId" uuid,
    "prospectName" text NOT NULL,
    "proposedRent" bigint NOT NULL,
    frequency text NOT NULL,
    "durationMonths" integer NOT NULL,
    "validUntil" date NOT NULL,
    status text NOT NULL,
    "pdfPath" text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public."requestPhotos" (
    id uuid NOT NULL,
    "requestId" uuid NOT NULL,
    path text NOT NULL
);
CREATE TABLE public.requests (
    id uuid NOT NULL,
    "unitId" uuid NOT NULL,
    "leaseId" uuid NOT NULL,
    "landlordId" uuid NOT NULL,
    "tenantId" uuid NOT NULL,
    category text NOT NULL,
    description text NOT NULL,
    priority text NOT NULL,
    status text NOT NULL,
    timeline text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "newPhone" text,
    "lastRefreshHash" text,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public."signInCodes" (
    id text NOT NULL,
    "codeHash" text,
    "expiresAt" timestamp with time zone,
    "wrongTries" integer NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.tokens (
    id text NOT NULL,
    "sessionId" uuid NOT NULL,
    kind text NOT NULL,
    "parentHash" text,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.units (
    id uuid NOT NULL,
    "landlordId" uuid NOT NULL,
    name text NOT NULL,
    "buildingName" text NOT NULL,
    city text NOT NULL,
    type text NOT NULL,
    "searchText" text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "hiddenAt" timestamp with time zone
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    phone text,
    "fullName" text,
    "searchText" text,
    "tenantSince" timestamp with time zone,
    "landlordSince" timestamp with time zone,
    "activeRole" text NOT NULL,
    locale text NOT NULL,
    "pushToken" text,
    "remindDaysBefore" integer NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "deletedAt" timestamp with time zone
);
INSERT INTO public."codeSends" VALUES
	('01a2ecee-3ce0-702b-8907-32645fc0061a', 'cf5e9b1d08cd20620831d236c9a81c814ed926cc34704fa4c1ee2443f8eb0d33', '2025-06-01 09:00:00+00'),
	('01a2ecee-3d0c-774a-93d1-3e1d042289fa', 'dc68992ca7820d440cc61b11b184aec064d1c59152d40e2062c833fe3816f023', '2025-06-01 09:00:00+00'),
	('01a2ecee-3d2c-709f-b7b0-984195da2404', '6b3114d8e7a518752cc27191c6c2c350b0bbdd1a79a20cd54b6b3582823f078d', '2025-06-01 09:00:00+00'),
	('01a2ecee-3d38-76cd-b80a-98d358a105a5', 'e35c94f031c85545248788cd39e81b40c9fb754c80b3261f33253ec6d82ba2ec', '2025-06-01 09:00:00+00');
INSERT INTO public.comments VALUES
	('01a2ecee-3b44-74b5-8711-73b00085f552', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'الفني في الطريق', '2025-01-05 09:00:00+00'),
	('01a2ecee-3b7a-7118-94c2-c066b5e27b8a', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'It''s fixed;
thanks', '2025-01-05 09:00:00+00');
INSERT INTO public.confirmations VALUES
	('01a2ecee-2f90-776f-b928-be7ee5a32d3f', '01a2ecee-2c81-72bd-9396-2ebf36a7c83f', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'd81ea1a3afcb064345621af4f753c2cf7d749714', 'cb0700b848bc0597bd19ed65b892d355945fc3313f0575212bf918907eaf0119', 'rejected', 'الإيصال غير واضح', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-2fd6-77eb-b774-10734d0e33e2', '01a2ecee-2c81-72bd-9396-2ebf36a7c83f', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 1499000, 1500000, 1000, 'waive', '2025-01-01', 'bank_transfer', 'حوالة الراجحي', 'd81ea1a3afcb064345621af4f753c2cf7d749714', 'cb0700b848bc0597bd19ed65b892d355945fc3313f0575212bf918907eaf0119', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3007-761c-a014-1a5cb640e32d', '01a2ecee-2c81-72bd-9396-30f184e0da5c', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 500000, 1500000, 0, 'keep', '2025-01-01', 'cash', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-306b-727e-b0e0-6e553ccc1fc6', '01a2ecee-2c81-72bd-9396-30f184e0da5c', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 900000, 1000000, 100000, 'waive', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'reversed', NULL, 'لم تصل الحوالة', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-30da-72b5-a72c-40e4bddf9e9a', '01a2ecee-2c81-72bd-9396-3491810444ce', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'd81ea1a3afcb064345621af4f753c2cf7d749714', 'cb0700b848bc0597bd19ed65b892d355945fc3313f0575212bf918907eaf0119', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3100-71a8-9e69-14aea738ef6e', '01a2ecee-2c81-72bd-9396-39422c4fee3c', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 0, 1500000, 1500000, 'waive', '2025-01-01', 'bank_transfer', 'مقابل الترميم', NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-316e-7076-95b7-85f8a6bc92e5', '01a2ecee-3116-777c-8e7d-f2a9993909a2', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 1000000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'd4514aff20cd57bebfc00085b16cb7bc47ec7e85', '733bfea790b22ef57f14f062451cfaba8cfd013ebcfcdaf549230cc38612aeb7', 'under_review', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-318a-761f-b0bf-035f2ec9f520', '01a2ecee-3116-777c-8e7d-ef3103a6c9d8', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 6100000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'd4514aff20cd57bebfc00085b16cb7bc47ec7e85', '733bfea790b22ef57f14f062451cfaba8cfd013ebcfcdaf549230cc38612aeb7', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3210-758e-9f49-ece721800489', '01a2ecee-31f3-77bd-98c9-4b06f210dc8f', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 3000000, 1500000, 0, NULL, '2025-01-04', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3227-71fc-a32c-795d7278ce2f', '01a2ecee-31f4-768a-b608-8b7d8c7cda6e', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 2000000, 1500000, 0, NULL, '2024-12-20', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3232-742e-84b7-9b60b948d958', '01a2ecee-31f4-768a-b608-853ba2aa8cc4', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 2500000, 1000000, 0, NULL, '2024-12-10', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-326b-74af-9db6-20b0805bc320', '01a2ecee-3255-7402-98fb-ba7fe19063f2', '01a2ecee-3255-7402-98fb-b76417afca12', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'history', 1500000, 1500000, 0, NULL, '2024-01-01', 'other', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-326b-74af-9db6-27724e00adbc', '01a2ecee-3255-7402-98fb-bfee768566e6', '01a2ecee-3255-7402-98fb-b76417afca12', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'history', 1500000, 1500000, 0, NULL, '2024-04-01', 'other', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-32e9-76be-a9d1-0ddd86b7961f', '01a2ecee-32a7-75dc-a763-8d22863c45d1', '01a2ecee-32a6-7250-b5c0-a92a58f67751', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '9cb028daa954af73d2a88f28a385a8a6c10fed65', '67d8694d6323b8b113ded71201c2c2a9c6fe34141929d846726de3f1da5aa896', 'rejected', 'الإيصال غير واضح', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3337-723e-900d-170761ab1e83', '01a2ecee-3331-751e-a9a7-6f961465ce8f', '01a2ecee-3331-751e-a9a7-685ed4307a1c', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 100000, 6000000, 0, 'keep', '2025-01-01', 'cash', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-337a-76ad-a6e2-8a79e7c4ef77', '01a2ecee-3331-751e-a9a7-6f961465ce8f', '01a2ecee-3331-751e-a9a7-685ed4307a1c', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3326-715b-98fb-a725a2d856e7', 'tenant', 50000, 5900000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'c968831206a1fdd47d3b9164babbe73b776e3911', '9872561e0de934ccb4cf193da7d9cfca0751a9d81019ee5c8417ccd0861c4122', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3521-739d-8af9-ee1122a3504d', '01a2ecee-34c6-77d8-b524-9df7d767530d', '01a2ecee-34c5-753a-a447-b5d947bfb79d', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-348e-709c-9422-6f2c2c8947f5', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '1a81ff54580d4d7d62b0e4eecc045fdc64e848ab', '9a53d1f49998c37e13cf64037102cd57d153f14674a2e440c713b2e3ed9c2b12', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-353b-749d-acfb-1c7b053860d4', '01a2ecee-34c6-77d8-b524-a0a7a099c88f', '01a2ecee-34c5-753a-a447-b5d947bfb79d', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-348e-709c-9422-6f2c2c8947f5', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '1a81ff54580d4d7d62b0e4eecc045fdc64e848ab', '9a53d1f49998c37e13cf64037102cd57d153f14674a2e440c713b2e3ed9c2b12', 'under_review', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-35b6-76e9-bd4e-50960026eeef', '01a2ecee-357c-760a-b1dc-356d9ee02a21', '01a2ecee-357c-760a-b1dc-3324b3004964', '01a2ecee-356b-7577-9c0f-e6c19bc667a4', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '753a59be4ed12808f9f193d28177c453aca38712', '6c19fdc405a7068fdca8de7e0308d54d47b4b50f76c36e5d6b6f0d27fa72515a', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-35f0-72ef-ab3e-9f9334a52d51', '01a2ecee-357c-760a-b1dc-39e734151635', '01a2ecee-357c-760a-b1dc-3324b3004964', '01a2ecee-356b-7577-9c0f-e6c19bc667a4', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '753a59be4ed12808f9f193d28177c453aca38712', '6c19fdc405a7068fdca8de7e0308d54d47b4b50f76c36e5d6b6f0d27fa72515a', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3d83-77cf-96e9-ad5c1fe9be2d', '01a2ecee-3d4c-7197-a27a-0f0addd0a35b', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3d98-70da-9c94-fc83040cab6f', '01a2ecee-3d4c-7197-a27a-15a5a71d6daa', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 1500000, 1500000, 0, NULL, '2025-01-03', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3e53-72aa-b8fb-62a5e2bef5ea', '01a2ecee-3e01-7649-9219-c370a262cd8e', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 3000000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3e79-75ac-b7d5-931f0829de40', '01a2ecee-3e04-77cb-b4d4-53ea10b994ad', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 1400000, 1500000, 100000, 'waive', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3ec4-72ab-89d7-c9402d786b48', '01a2ecee-3e04-77cb-b4d4-57c5dc695b75', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'efb08d427603b2e9936f689654e83c167133306f', '3cae832f4364a5581e92bba0740ba48899fcc7722702c186a7dd93ea2ec84c72', 'under_review', NULL, NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3f14-736f-8da6-d9b1927d880f', '01a2ecee-3ef2-705b-b6f4-ad4fe38bc1e9', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 400000, 3000000, 0, 'keep', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3f60-73d7-a28c-30807def0e9e', '01a2ecee-3a61-74fd-a34a-306a43f60b5b', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'landlord', 10000, 6000000, 0, 'keep', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00');
INSERT INTO public."documentCounters" VALUES
	('01a2ecee-2c10-76a7-ab66-b16051b8b173:invoice', 4),
	('01a2ecee-2c10-76a7-ab66-b16051b8b173:receipt_voucher', 16),
	('01a2ecee-356b-7577-9c0f-e6c19bc667a4:receipt_voucher', 1);
INSERT INTO public.documents VALUES
	('01a2ecee-2fea-739e-ae07-444e86ea3496', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2fd6-77eb-b774-10734d0e33e2', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'receipt_voucher', 'RV-000001', 1499000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3008-755b-a2af-0668bd15bcda', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-3007-761c-a014-1a5cb640e32d', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'receipt_voucher', 'RV-000002', 500000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-306c-741b-b5ea-9e358586ff69', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-306b-727e-b0e0-6e553ccc1fc6', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'receipt_voucher', 'RV-000003', 900000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-31be-753b-b79e-598787e87d88', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', '01a2ecee-318a-761f-b0bf-035f2ec9f520', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'receipt_voucher', 'RV-000004', 6100000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3210-758e-9f49-f1518c9f5a01', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-3210-758e-9f49-ece721800489', NULL, 'receipt_voucher', 'RV-000005', 3000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3228-76bd-9893-ee225c59d18f', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-3227-71fc-a32c-795d7278ce2f', NULL, 'receipt_voucher', 'RV-000006', 2000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3237-723c-9181-c075c00e4368', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-3232-742e-84b7-9b60b948d958', NULL, 'receipt_voucher', 'RV-000007', 2500000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3287-732b-a20f-2f70e93d862e', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3255-7402-98fb-b76417afca12', NULL, NULL, 'invoice', 'INV-000001', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3337-723e-900d-1b0a0db13a94', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3331-751e-a9a7-685ed4307a1c', '01a2ecee-3337-723e-900d-170761ab1e83', NULL, 'receipt_voucher', 'RV-000008', 100000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-33ad-7135-a21c-f335331ae019', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3331-751e-a9a7-685ed4307a1c', NULL, NULL, 'invoice', 'INV-000002', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3457-7759-acec-1a5720fe6193', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3417-727b-9239-1e58a652580b', NULL, NULL, 'invoice', 'INV-000003', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-352a-757d-909e-6efe0f46271b', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-34c5-753a-a447-b5d947bfb79d', '01a2ecee-3521-739d-8af9-ee1122a3504d', '01a2ecee-348e-709c-9422-6f2c2c8947f5', 'receipt_voucher', 'RV-000009', 3000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-35df-744d-baa8-36f81a724091', '01a2ecee-356b-7577-9c0f-e6c19bc667a4', '01a2ecee-357c-760a-b1dc-3324b3004964', '01a2ecee-35b6-76e9-bd4e-50960026eeef', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'receipt_voucher', 'RV-000001', 3000000, '2025-01-05', NULL, NULL, 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3650-768c-a949-efce6943d0ec', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, NULL, NULL, 'payment_voucher', 'س/12', 25050, '2025-01-05', '1650f1741c000d8c18c1ced565f3352e073b890b', 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-365c-720b-849c-3b801fa650cc', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, NULL, NULL, 'receipt_voucher', 'RV-000010', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3bdb-7062-af5a-594138a39941', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', NULL, '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'invoice', 'INV-000004', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3d8a-74ed-a53b-f623a6396db3', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-3d83-77cf-96e9-ad5c1fe9be2d', NULL, 'receipt_voucher', 'RV-000011', 1500000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecee-3d99-75d7-8014-f6c4febcd9ba', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-3d98-70da-9c94-fc83040cab6f', NULL, 'receipt_voucher', 'RV-000012', 1500000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecee-3e54-73ce-a6ac-0a165e8749d9', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-3e53-72aa-b8fb-62a5e2bef5ea', NULL, 'receipt_voucher', 'RV-000013', 3000000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecee-3e79-75ac-b7d5-9784453a0e8d', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-3e79-75ac-b7d5-931f0829de40', NULL, 'receipt_voucher', 'RV-000014', 1400000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecee-3f15-77e9-80d9-9d30ac4854dc', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', '01a2ecee-3f14-736f-8da6-d9b1927d880f', NULL, 'receipt_voucher', 'RV-000015', 400000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecee-3f61-73ca-8f0e-ee7b88e84737', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', '01a2ecee-3f60-73d7-a28c-30807def0e9e', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'receipt_voucher', 'RV-000016', 10000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-06-01 09:00:00+00');
INSERT INTO public.files VALUES
	('1650f1741c000d8c18c1ced565f3352e073b890b', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'uploaded', 'application/pdf', '1f0b18d7830abd1db05684bd59ce699ed0eed486a7955eedec4039191df96368', NULL, '2025-01-05 09:00:00+00'),
	('1a81ff54580d4d7d62b0e4eecc045fdc64e848ab', '01a2ecee-348e-709c-9422-6f2c2c8947f5', 'uploaded', 'application/pdf', '9a53d1f49998c37e13cf64037102cd57d153f14674a2e440c713b2e3ed9c2b12', NULL, '2025-01-05 09:00:00+00'),
	('753a59be4ed12808f9f193d28177c453aca38712', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'uploaded', 'application/pdf', '6c19fdc405a7068fdca8de7e0308d54d47b4b50f76c36e5d6b6f0d27fa72515a', NULL, '2025-01-05 09:00:00+00'),
	('7a5e77795e9056d0a4062c49409750d141b18af8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'drawn', 'application/pdf', '26ef68f061ccc4c6370f3bf6f24714e8da4382ff62d259a121de8eb0c3298231', NULL, '2025-01-05 09:00:00+00'),
	('9cb028daa954af73d2a88f28a385a8a6c10fed65', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'uploaded', 'application/pdf', '67d8694d6323b8b113ded71201c2c2a9c6fe34141929d846726de3f1da5aa896', NULL, '2025-01-05 09:00:00+00'),
	('c968831206a1fdd47d3b9164babbe73b776e3911', '01a2ecee-3326-715b-98fb-a725a2d856e7', 'uploaded', 'application/pdf', '9872561e0de934ccb4cf193da7d9cfca0751a9d81019ee5c8417ccd0861c4122', NULL, '2025-01-05 09:00:00+00'),
	('d4514aff20cd57bebfc00085b16cb7bc47ec7e85', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'uploaded', 'application/pdf', '733bfea790b22ef57f14f062451cfaba8cfd013ebcfcdaf549230cc38612aeb7', NULL, '2025-01-05 09:00:00+00'),
	('d81ea1a3afcb064345621af4f753c2cf7d749714', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'uploaded', 'application/pdf', 'cb0700b848bc0597bd19ed65b892d355945fc3313f0575212bf918907eaf0119', NULL, '2025-01-05 09:00:00+00'),
	('e14f12fbdc8129dc4dfc9b76291bad9bb2d2201a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'uploaded', 'image/jpeg', 'ec5fde5f1c79c6e97abe73adf2740d113070d26d822db7c67ceb41342504da63', NULL, '2025-01-05 09:00:00+00'),
	('efb08d427603b2e9936f689654e83c167133306f', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'uploaded', 'application/pdf', '3cae832f4364a5581e92bba0740ba48899fcc7722702c186a7dd93ea2ec84c72', NULL, '2025-06-01 09:00:00+00');
INSERT INTO public."idempotencyKeys" VALUES
	('ea97aeeb5abb927cef56c5cafe182c92ff494b9f9771f72b596b8f2020d3759e', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', '33fc64b9dbd63ede74c8af612ffdd8155c3cb45b191fcc5cab42a4c3825fd90a', '{"id":"01a2ecee-3f60-73d7-a28c-30807def0e9e","installmentId":"01a2ecee-3a61-74fd-a34a-306a43f60b5b","leaseId":"01a2ecee-3a61-74fd-a34a-2ea345d4710c","tenantId":null,"source":"landlord","amount":"100.00","dueAmount":"60000.00","waived":"0.00","shortfall":"keep","paidOn":"2025-01-01","method":"bank_transfer","note":null,"receiptPath":null,"status":"approved","rejectReason":null,"reverseReason":null,"documentId":"01a2ecee-3f61-73ca-8f0e-ee7b88e84737","documentNumber":"RV-000016","reviewedAt":"2025-06-01T09:00:00.000Z","createdAt":"2025-06-01T09:00:00.000Z","updatedAt":"2025-06-01T09:00:00.000Z","party":"landlord","unit":{"id":"01a2ecee-3a54-7598-9d53-847966eda159","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"},"landlordName":"عبدالرحمن القحطاني","tenantName":"أحمد الزهراني","tenantPhone":"+966520480001","installment":{"id":"01a2ecee-3a61-74fd-a34a-306a43f60b5b","seq":1,"dueDate":"2025-01-01","amount":"60000.00","balance":"59900.00","status":"unpaid"},"duplicateOf":[],"timeline":[{"event":"recorded","at":"2025-06-01T09:00:00.000Z","confirmationId":"01a2ecee-3f60-73d7-a28c-30807def0e9e","amount":"100.00","waived":"0.00","reason":null}],"effects":{"reversal":{"reopens":[{"seq":1,"dueDate":"2025-01-01","amount":"100.00"}],"credit":"0.00"}}}', '2025-06-01 09:00:00+00');
INSERT INTO public.installments VALUES
	('01a2ecee-2c81-72bd-9396-2ebf36a7c83f', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 1500000, 'paid', 1499000, 1000, 0, '2025-01-01', NULL),
	('01a2ecee-2c81-72bd-9396-30f184e0da5c', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2025-04-01', 1500000, 'unpaid', 500000, 0, 1000000, NULL, NULL),
	('01a2ecee-2c81-72bd-9396-3491810444ce', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 3, '2025-07-01', 1500000, 'unpaid', 0, 0, 1500000, NULL, NULL),
	('01a2ecee-2c81-72bd-9396-39422c4fee3c', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 4, '2025-10-01', 1500000, 'paid', 0, 1500000, 0, '2025-01-01', NULL),
	('01a2ecee-3116-777c-8e7d-ef3103a6c9d8', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecee-3116-777c-8e7d-f2a9993909a2', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2025-04-01', 1500000, 'pending_review', 500000, 0, 1000000, NULL, NULL),
	('01a2ecee-3116-777c-8e7d-f69edd032a6a', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecee-3116-777c-8e7d-fa28a1518bcd', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 4, '2025-10-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecee-31f3-77bd-98c9-4b06f210dc8f', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-04', NULL),
	('01a2ecee-31f3-77bd-98c9-4fe0c4268c1f', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-20', NULL),
	('01a2ecee-31f4-768a-b608-853ba2aa8cc4', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-10', NULL),
	('01a2ecee-31f4-768a-b608-8b7d8c7cda6e', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 4, '2025-10-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-20', NULL),
	('01a2ecee-3255-7402-98fb-ba7fe19063f2', '01a2ecee-3255-7402-98fb-b76417afca12', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2024-01-01', 1500000, 'paid', 1500000, 0, 0, '2024-01-01', NULL),
	('01a2ecee-3255-7402-98fb-bfee768566e6', '01a2ecee-3255-7402-98fb-b76417afca12', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2024-04-01', 1500000, 'paid', 1500000, 0, 0, '2024-04-01', NULL),
	('01a2ecee-3255-7402-98fb-c15f3ef655bf', '01a2ecee-3255-7402-98fb-b76417afca12', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 3, '2024-07-01', 500000, 'unpaid', 0, 0, 500000, NULL, NULL),
	('01a2ecee-32a7-75dc-a763-806d7b58b696', '01a2ecee-32a6-7250-b5c0-a92a58f67751', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 2500000, 'unpaid', 0, 0, 2500000, NULL, NULL),
	('01a2ecee-32a7-75dc-a763-873b940b15d5', '01a2ecee-32a6-7250-b5c0-a92a58f67751', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2025-07-01', 2500000, 'unpaid', 0, 0, 2500000, NULL, NULL),
	('01a2ecee-32a7-75dc-a763-8b7cb3ed7cd4', '01a2ecee-32a6-7250-b5c0-a92a58f67751', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 3, '2025-07-01', 1500000, 'cancelled', 0, 0, 0, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-32a7-75dc-a763-8d22863c45d1', '01a2ecee-32a6-7250-b5c0-a92a58f67751', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 4, '2025-10-01', 1500000, 'cancelled', 0, 0, 0, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecee-3331-751e-a9a7-6f961465ce8f', '01a2ecee-3331-751e-a9a7-685ed4307a1c', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 6000000, 'unpaid', 100000, 0, 5900000, NULL, NULL),
	('01a2ecee-3417-727b-9239-227c6c9dc119', '01a2ecee-3417-727b-9239-1e58a652580b', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 6000000, 'unpaid', 0, 0, 6000000, NULL, NULL),
	('01a2ecee-34c6-77d8-b524-9df7d767530d', '01a2ecee-34c5-753a-a447-b5d947bfb79d', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 3000000, 'paid', 3000000, 0, 0, '2025-01-01', NULL),
	('01a2ecee-34c6-77d8-b524-a0a7a099c88f', '01a2ecee-34c5-753a-a447-b5d947bfb79d', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2025-07-01', 3000000, 'pending_review', 0, 0, 3000000, NULL, NULL),
	('01a2ecee-357c-760a-b1dc-356d9ee02a21', '01a2ecee-357c-760a-b1dc-3324b3004964', '01a2ecee-356b-7577-9c0f-e6c19bc667a4', 1, '2024-01-01', 3000000, 'paid', 3000000, 0, 0, '2025-01-01', NULL),
	('01a2ecee-357c-760a-b1dc-39e734151635', '01a2ecee-357c-760a-b1dc-3324b3004964', '01a2ecee-356b-7577-9c0f-e6c19bc667a4', 2, '2024-07-01', 3000000, 'unpaid', 0, 0, 3000000, NULL, NULL),
	('01a2ecee-3a61-74fd-a34a-306a43f60b5b', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 6000000, 'unpaid', 10000, 0, 5990000, NULL, NULL),
	('01a2ecee-3c0f-736e-b213-f7d29b4b8cce', '01a2ecee-3c0e-714d-a079-adad800e3054', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-06-03', 6000000, 'unpaid', 0, 0, 6000000, NULL, NULL),
	('01a2ecee-3d4c-7197-a27a-0f0addd0a35b', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecee-3d4c-7197-a27a-12b57bf3451a', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2025-04-01', 1500000, 'unpaid', 0, 0, 1500000, NULL, NULL),
	('01a2ecee-3d4c-7197-a27a-15a5a71d6daa', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-03', NULL),
	('01a2ecee-3d4c-7197-a27a-19d4caf24eef', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 4, '2025-10-01', 1500000, 'cancelled', 0, 0, 0, NULL, NULL),
	('01a2ecee-3e01-7649-9219-c370a262cd8e', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecee-3e04-77cb-b4d4-4c2dba762459', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecee-3e04-77cb-b4d4-53ea10b994ad', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 3, '2025-07-01', 1500000, 'paid', 1400000, 100000, 0, '2025-01-01', NULL),
	('01a2ecee-3e04-77cb-b4d4-57c5dc695b75', '01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 4, '2025-10-01', 1500000, 'pending_review', 0, 0, 1500000, NULL, NULL),
	('01a2ecee-3ef2-705b-b6f4-a81f3b5feec7', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 1, '2025-01-01', 3000000, 'unpaid', 400000, 0, 2600000, NULL, NULL),
	('01a2ecee-3ef2-705b-b6f4-ad4fe38bc1e9', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 2, '2025-07-01', 3000000, 'cancelled', 0, 0, 0, NULL, NULL);
INSERT INTO public."jobRuns" VALUES
	('daily', '2025-06-01');
INSERT INTO public.kysely_migration VALUES
	('0001-first-tables', '2027-01-06T21:36:12.260Z'),
	('0002-installments-by-date', '2027-01-06T21:36:12.271Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public."leaseDeclines" VALUES
	('01a2ecee-3472-711a-864f-eeb642afd235', '01a2ecee-3417-727b-9239-1e58a652580b', '01a2ecee-3326-715b-98fb-a725a2d856e7');
INSERT INTO public.leases VALUES
	('01a2ecee-2c7f-7556-8a70-e6ffeff04552', '01a2ecee-2c75-713b-b471-c8e524638ddc', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', 'أبو فهد', 'ابو فهد +966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 500000, NULL, NULL, 1999000, 1501000, 2500000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-3115-71ac-bdc7-7c287a39b56a', '01a2ecee-3110-70d9-b253-0da16066be4d', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, NULL, NULL, 6100000, 0, 1000000, 1100000, '2025-01-05 09:00:00+00'),
	('01a2ecee-31f3-77bd-98c9-46f316ad1385', '01a2ecee-31de-70dc-917c-701ad5788866', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', NULL, '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, NULL, NULL, 7500000, 0, 0, 1500000, '2025-01-05 09:00:00+00'),
	('01a2ecee-3255-7402-98fb-b76417afca12', '01a2ecee-3247-72cd-964c-218f857d2343', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966548350002', 'عبد الله بن أحمد', 'عبد الله بن احمد +966548350002 0548350002', NULL, NULL, NULL, '2024-01-01', '2024-07-31', 6000000, 'quarterly', 'prorated', 0, NULL, NULL, 3000000, 0, 500000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-32a6-7250-b5c0-a92a58f67751', '01a2ecee-329d-747b-bbd3-005fafb095e9', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '2025-01-05', '2025-01-01', '2025-12-31', 5000000, 'semiannual', NULL, 0, NULL, NULL, 0, 0, 5000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-3331-751e-a9a7-685ed4307a1c', '01a2ecee-332d-7299-893e-906d868703c7', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966531420004', 'نورة', 'نوره +966531420004 0531420004', '01a2ecee-33c2-74da-a01d-feae2496a930', NULL, '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, NULL, 100000, 0, 5900000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-3417-727b-9239-1e58a652580b', '01a2ecee-3405-721d-9228-79deef1cc619', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966588160003', 'سعد', 'سعد +966588160003 0588160003', NULL, NULL, NULL, '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, '2025-01-05 09:00:00+00', 0, 0, 6000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-34c5-753a-a447-b5d947bfb79d', '01a2ecee-34b1-77e2-a136-ebabdc3614d3', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, NULL, '', NULL, NULL, NULL, '2025-01-01', '2025-12-31', 6000000, 'semiannual', NULL, 0, NULL, NULL, 3000000, 0, 3000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-357c-760a-b1dc-3324b3004964', '01a2ecee-3574-7162-b543-3ee6b266299f', '01a2ecee-356b-7577-9c0f-e6c19bc667a4', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '2025-01-05', '2024-01-01', '2024-12-31', 6000000, 'semiannual', NULL, 0, NULL, NULL, 3000000, 0, 3000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-3a61-74fd-a34a-2ea345d4710c', '01a2ecee-3a54-7598-9d53-847966eda159', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, NULL, 10000, 0, 5990000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-3c0e-714d-a079-adad800e3054', '01a2ecee-3bfc-7681-89df-5df9185e8743', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', NULL, '2025-01-05', '2025-06-03', '2026-06-02', 6000000, 'annual', NULL, 0, NULL, NULL, 0, 0, 6000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '01a2ecee-3d45-721c-ae54-8b964dfc9dba', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', NULL, '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, '2025-05-15', NULL, 3000000, 0, 1500000, 0, '2025-06-01 09:00:00+00'),
	('01a2ecee-3df9-73a8-a013-7395de407ae8', '01a2ecee-3de2-711b-8f5d-9e28e09a60c8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, '2025-05-15', NULL, 4400000, 100000, 1500000, 0, '2025-06-01 09:00:00+00'),
	('01a2ecee-3ef1-71eb-89bc-4204a17633ff', '01a2ecee-3eea-7104-b5dc-a82855138ee9', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966520480001', NULL, '+966520480001 0520480001', '01a2ecee-2c58-72bf-a136-5698fbaed41a', NULL, '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'semiannual', NULL, 0, '2025-03-01', NULL, 400000, 0, 2600000, 0, '2025-06-01 09:00:00+00');
INSERT INTO public.notifications VALUES
	('01a2ecee-2c84-72ce-ac6a-8515a86c40ba', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'tenant', 'lease_linked', 'lease', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-2f91-725c-9c11-de307abb52ee', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-2f90-776f-b928-be7ee5a32d3f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-2fc7-73df-a267-8d5ba7b47ae4', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'tenant', 'payment_rejected', 'confirmation', '01a2ecee-2f90-776f-b928-be7ee5a32d3f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1,"reason":"الإيصال غير واضح"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-2fd6-77eb-b774-14ab074592b9', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-2fd6-77eb-b774-10734d0e33e2', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14990.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-2feb-769d-84ff-1fc78d8567d1', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'tenant', 'payment_approved', 'confirmation', '01a2ecee-2fd6-77eb-b774-10734d0e33e2', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14990.00","seq":1,"waived":"10.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3008-755b-a2af-0916dac32f0f', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3007-761c-a014-1a5cb640e32d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"5000.00","seq":2,"balance":"10000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-306d-767f-87b9-2efdf7f6a7ee', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-306b-727e-b0e0-6e553ccc1fc6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"9000.00","seq":2,"waived":"1000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-30cd-760a-94f0-d6d36c113999', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'tenant', 'payment_reversed', 'confirmation', '01a2ecee-306b-727e-b0e0-6e553ccc1fc6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"9000.00","seq":2,"reason":"لم تصل الحوالة","seqs":[2]}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-30da-72b5-a72c-464bc209e829', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-30da-72b5-a72c-40e4bddf9e9a', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-30ed-77ab-a8e3-821bfe44a817', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'landlord', 'payment_withdrawn', 'confirmation', '01a2ecee-30da-72b5-a72c-40e4bddf9e9a', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3101-7019-9dcb-b87b2d88455e', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'tenant', 'payment_written_off', 'confirmation', '01a2ecee-3100-71a8-9e69-14aea738ef6e', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"0.00","seq":4,"waived":"15000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-311e-7662-8460-ab26e5b9b05d', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', 'tenant', 'lease_linked', 'lease', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-316f-71bf-aa82-21823a2a4a55', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-316e-7076-95b7-85f8a6bc92e5', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"10000.00","seq":2}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-31a2-755b-adc1-bac287f0f804', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-318a-761f-b0bf-035f2ec9f520', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"61000.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-31c7-7348-aded-6b78282940f3', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3115-71ac-bdc7-7c287a39b56a', 'tenant', 'payment_approved', 'confirmation', '01a2ecee-318a-761f-b0bf-035f2ec9f520', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"61000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-31f4-768a-b608-8fe872b9c9b7', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-31f3-77bd-98c9-46f316ad1385', 'tenant', 'lease_linked', 'lease', '01a2ecee-31f3-77bd-98c9-46f316ad1385', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3210-758e-9f49-f4f462e2590d', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-31f3-77bd-98c9-46f316ad1385', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3210-758e-9f49-ece721800489', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3228-76bd-9893-f3968346a087', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-31f3-77bd-98c9-46f316ad1385', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3227-71fc-a32c-795d7278ce2f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"20000.00","seq":4}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3237-723c-9181-c5fe4c30a991', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-31f3-77bd-98c9-46f316ad1385', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3232-742e-84b7-9b60b948d958', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"25000.00","seq":3}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-32a8-702f-8439-3a8b4054143c', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-32a6-7250-b5c0-a92a58f67751', 'tenant', 'lease_linked', 'lease', '01a2ecee-32a6-7250-b5c0-a92a58f67751', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-32e9-76be-a9d1-1173f0889920', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-32a6-7250-b5c0-a92a58f67751', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-32e9-76be-a9d1-0ddd86b7961f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3303-76ea-ae2d-cce2456cc850', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-32a6-7250-b5c0-a92a58f67751', 'tenant', 'payment_rejected', 'confirmation', '01a2ecee-32e9-76be-a9d1-0ddd86b7961f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4,"reason":"الإيصال غير واضح"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-330c-77aa-a6e8-07da6e3ca69a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-32a6-7250-b5c0-a92a58f67751', 'tenant', 'lease_changed', 'lease', '01a2ecee-32a6-7250-b5c0-a92a58f67751', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-337b-754b-8568-86aa3a238291', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3331-751e-a9a7-685ed4307a1c', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-337a-76ad-a6e2-8a79e7c4ef77', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"500.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-33a2-71f0-a076-e04aa2504bcd', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3331-751e-a9a7-685ed4307a1c', 'landlord', 'request_opened', 'request', '01a2ecee-33a2-71f0-a076-df7ffd83a5e0', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-33f2-717f-a0eb-75033c5b08a4', '01a2ecee-33c2-74da-a01d-feae2496a930', '01a2ecee-3331-751e-a9a7-685ed4307a1c', 'tenant', 'lease_linked', 'lease', '01a2ecee-3331-751e-a9a7-685ed4307a1c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3474-718a-937c-d229cbc0fc57', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3417-727b-9239-1e58a652580b', 'landlord', 'lease_declined', 'lease', '01a2ecee-3417-727b-9239-1e58a652580b', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3521-739d-8af9-f3cd15f947eb', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-34c5-753a-a447-b5d947bfb79d', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-3521-739d-8af9-ee1122a3504d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-353b-749d-acfb-20343ee37aa9', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-34c5-753a-a447-b5d947bfb79d', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-353b-749d-acfb-1c7b053860d4', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":2}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3548-7247-9bbe-35da3dc5f927', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-34c5-753a-a447-b5d947bfb79d', 'landlord', 'request_opened', 'request', '01a2ecee-3548-7247-9bbe-3351c63c2600', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-357d-71fc-9cbf-4b5381e954e7', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-357c-760a-b1dc-3324b3004964', 'tenant', 'lease_linked', 'lease', '01a2ecee-357c-760a-b1dc-3324b3004964', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2024-01-01","endDate":"2024-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-35e0-755a-8f56-cbfb880e87ee', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-357c-760a-b1dc-3324b3004964', 'tenant', 'payment_approved', 'confirmation', '01a2ecee-35b6-76e9-bd4e-50960026eeef', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3a63-743e-bdf0-83b5fca8d0f7', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'tenant', 'lease_linked', 'lease', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3b08-749a-a8ab-c91b670eeb4b', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'landlord', 'request_opened', 'request', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3b14-704f-9980-0315e4109afa', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'tenant', 'request_moved', 'request', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","requestStatus":"in_progress"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3b45-7021-9b71-074b64c7f86b', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'tenant', 'request_commented', 'request', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3b7a-7118-94c2-c7721ff5b404', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'landlord', 'request_commented', 'request', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3b8c-7366-a60d-dce59c2e7ea5', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'tenant', 'request_moved', 'request', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","requestStatus":"resolved"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3bab-72a3-89e3-6ec26b1ab0d0', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'landlord', 'request_moved', 'request', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","requestStatus":"closed"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3c10-778e-b81c-049c4c00a316', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3c0e-714d-a079-adad800e3054', 'tenant', 'lease_linked', 'lease', '01a2ecee-3c0e-714d-a079-adad800e3054', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-06-03","endDate":"2026-06-02"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3cba-72e6-b37c-fb7c22ffdc4a', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-32a6-7250-b5c0-a92a58f67751', 'tenant', 'overdue', 'installment', '01a2ecee-32a7-75dc-a763-806d7b58b696', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"25000.00","dueDate":"2025-01-01"}', '01a2ecee-32a7-75dc-a763-806d7b58b696:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3cba-72e6-b37c-feeeb0734924', '01a2ecee-33c2-74da-a01d-feae2496a930', '01a2ecee-3331-751e-a9a7-685ed4307a1c', 'tenant', 'overdue', 'installment', '01a2ecee-3331-751e-a9a7-6f961465ce8f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"59000.00","dueDate":"2025-01-01"}', '01a2ecee-3331-751e-a9a7-6f961465ce8f:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3cba-72e6-b37d-026af3478b10', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'tenant', 'overdue', 'installment', '01a2ecee-3a61-74fd-a34a-306a43f60b5b', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"60000.00","dueDate":"2025-01-01"}', '01a2ecee-3a61-74fd-a34a-306a43f60b5b:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3cba-72e6-b37d-06eeeb4394bb', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-2c7f-7556-8a70-e6ffeff04552', 'tenant', 'overdue', 'installment', '01a2ecee-2c81-72bd-9396-30f184e0da5c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"10000.00","dueDate":"2025-04-01"}', '01a2ecee-2c81-72bd-9396-30f184e0da5c:2025-05-27', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3cba-72e6-b37d-08d253db5d7b', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3c0e-714d-a079-adad800e3054', 'tenant', 'due_soon', 'installment', '01a2ecee-3c0f-736e-b213-f7d29b4b8cce', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"60000.00","dueDate":"2025-06-03"}', '01a2ecee-3c0f-736e-b213-f7d29b4b8cce:2025-05-31', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3d56-7779-bbb5-6beb41b0274b', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', 'tenant', 'lease_linked', 'lease', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3d8c-72bc-b5d5-3a61362abbbb', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3d83-77cf-96e9-ad5c1fe9be2d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3d99-75d7-8014-fb79858782d5', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3d98-70da-9c94-fc83040cab6f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3dc0-7269-a2d6-ffd7317f5648', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', 'tenant', 'lease_terminated', 'lease', '01a2ecee-3d4b-74ad-a9b4-9a9e4a5d3c01', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-05-15"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3e05-7069-a75a-be68fe05009d', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3df9-73a8-a013-7395de407ae8', 'tenant', 'lease_linked', 'lease', '01a2ecee-3df9-73a8-a013-7395de407ae8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3e54-73ce-a6ac-0fdba6ab7e84', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3df9-73a8-a013-7395de407ae8', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3e53-72aa-b8fb-62a5e2bef5ea', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3e7a-755a-a466-0c1bbac4442d', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3df9-73a8-a013-7395de407ae8', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3e79-75ac-b7d5-931f0829de40', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14000.00","seq":3,"waived":"1000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3ec4-72ab-89d7-cef1d9c71df8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3df9-73a8-a013-7395de407ae8', 'landlord', 'payment_submitted', 'confirmation', '01a2ecee-3ec4-72ab-89d7-c9402d786b48', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3ee4-7624-b6a6-e39a05097cbc', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3df9-73a8-a013-7395de407ae8', 'tenant', 'lease_terminated', 'lease', '01a2ecee-3df9-73a8-a013-7395de407ae8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-05-15"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3ef9-74ce-a5e3-b84d58deed14', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', 'tenant', 'lease_linked', 'lease', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3f15-77e9-80d9-a1e7c9f5710d', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3f14-736f-8da6-d9b1927d880f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"4000.00","seq":2,"balance":"26000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3f48-7519-b14e-a71c75f619bb', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', 'tenant', 'lease_terminated', 'lease', '01a2ecee-3ef1-71eb-89bc-4204a17633ff', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-03-01"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecee-3f6e-7339-ad8f-4ad751fba791', '01a2ecee-2c58-72bf-a136-5698fbaed41a', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', 'tenant', 'payment_recorded', 'confirmation', '01a2ecee-3f60-73d7-a28c-30807def0e9e', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"100.00","seq":1,"balance":"59900.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00');
INSERT INTO public.offers VALUES
	('01a2ecee-39c1-71f3-8aca-a82e96051b32', '01a2ecee-366b-77ee-b0cd-5633affccc38', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'خالد المطيري', 6000000, 'quarterly', 7, '2099-01-01', 'draft', '7a5e77795e9056d0a4062c49409750d141b18af8', '2025-01-05 09:00:00+00'),
	('01a2ecee-39eb-77b2-be28-61eabfafdd87', '01a2ecee-366b-77ee-b0cd-5633affccc38', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2025-02-01', 'sent', '1650f1741c000d8c18c1ced565f3352e073b890b', '2025-01-05 09:00:00+00'),
	('01a2ecee-3a0c-754a-82f5-b41716cba057', '01a2ecee-366b-77ee-b0cd-5633affccc38', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2099-01-01', 'declined', '1650f1741c000d8c18c1ced565f3352e073b890b', '2025-01-05 09:00:00+00'),
	('01a2ecee-3a3b-712f-97be-10b41e6f1e0b', '01a2ecee-366b-77ee-b0cd-5633affccc38', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2099-01-01', 'accepted', '1650f1741c000d8c18c1ced565f3352e073b890b', '2025-01-05 09:00:00+00');
INSERT INTO public."requestPhotos" VALUES
	('01a2ecee-3b07-71ea-a14b-bf32afcb75b9', '01a2ecee-3b07-71ea-a14b-b86dd95deaa8', 'e14f12fbdc8129dc4dfc9b76291bad9bb2d2201a');
INSERT INTO public.requests VALUES
	('01a2ecee-33a2-71f0-a076-df7ffd83a5e0', '01a2ecee-332d-7299-893e-906d868703c7', '01a2ecee-3331-751e-a9a7-685ed4307a1c', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-3326-715b-98fb-a725a2d856e7', 'ac', 'المكيف لا يبرّد أبدًا', 'normal', 'cancelled', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"},{"status":"cancelled","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3548-7247-9bbe-3351c63c2600', '01a2ecee-34b1-77e2-a136-ebabdc3614d3', '01a2ecee-34c5-753a-a447-b5d947bfb79d', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-348e-709c-9422-6f2c2c8947f5', 'ac', 'المكيف لا يبرّد أبدًا', 'normal', 'open', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-3b07-71ea-a14b-b86dd95deaa8', '01a2ecee-3a54-7598-9d53-847966eda159', '01a2ecee-3a61-74fd-a34a-2ea345d4710c', '01a2ecee-2c10-76a7-ab66-b16051b8b173', '01a2ecee-2c58-72bf-a136-5698fbaed41a', 'ac', 'المكيف لا يبرّد أبدًا', 'urgent', 'closed', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"},{"status":"in_progress","at":"2025-01-05T09:00:00.000Z"},{"status":"resolved","at":"2025-01-05T09:00:00.000Z"},{"status":"closed","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00');
INSERT INTO public.sessions VALUES
	('01a2ecee-3cfd-70d1-a466-9f4ffa3ff7f0', '01a2ecee-2c10-76a7-ab66-b16051b8b173', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ecee-3d22-70c8-ab71-1133bbfd2291', '01a2ecee-2c58-72bf-a136-5698fbaed41a', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ecee-3d32-704a-8fab-d5b458f29dff', '01a2ecee-3326-715b-98fb-a725a2d856e7', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ecee-3d3e-73cd-89f8-9c5ad658570b', '01a2ecee-33c2-74da-a01d-feae2496a930', NULL, NULL, '2025-11-28 09:00:00+00');
INSERT INTO public."signInCodes" VALUES
	('6b3114d8e7a518752cc27191c6c2c350b0bbdd1a79a20cd54b6b3582823f078d', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00'),
	('cf5e9b1d08cd20620831d236c9a81c814ed926cc34704fa4c1ee2443f8eb0d33', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00'),
	('dc68992ca7820d440cc61b11b184aec064d1c59152d40e2062c833fe3816f023', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00'),
	('e35c94f031c85545248788cd39e81b40c9fb754c80b3261f33253ec6d82ba2ec', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00');
INSERT INTO public.tokens VALUES
	('058eb9417e829cd787beba71e38fdda9b94315e7b112dab22fba90be190bc370', '01a2ecee-3d32-704a-8fab-d5b458f29dff', 'access', NULL, '2025-06-01 09:15:00+00'),
	('5200abe03b76b150524b4239f19b0f2f6c66b7d2578bb33de73758d94eb70036', '01a2ecee-3d32-704a-8fab-d5b458f29dff', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('8a933fbae76a5bef44c12bad1c4a10b67207e52f00150759b04a422111adb9bc', '01a2ecee-3cfd-70d1-a466-9f4ffa3ff7f0', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('a0c3ba04410ae309358bf098782ad8cce440ef8495538c97dbaadb5894a738cb', '01a2ecee-3d3e-73cd-89f8-9c5ad658570b', 'access', NULL, '2025-06-01 09:15:00+00'),
	('b616caaf39978cabc1e32288868288efa65b67d798aee5d8ac5aa78e554e7d7a', '01a2ecee-3d3e-73cd-89f8-9c5ad658570b', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('c3c684aa44893f542c6beceb5dc912bc19c43af4dd12b728a99354dc5369fb1c', '01a2ecee-3d22-70c8-ab71-1133bbfd2291', 'access', NULL, '2025-06-01 09:15:00+00'),
	('cb6e4de06fe885c20e56db13d7495de1fb9898ecfed997407feb87669587169c', '01a2ecee-3cfd-70d1-a466-9f4ffa3ff7f0', 'access', NULL, '2025-06-01 09:15:00+00'),
	('f9f4eee753028558fbf6ecc4b8df887bdebcbc0fde424e56fbf8be724782d7d2', '01a2ecee-3d22-70c8-ab71-1133bbfd2291', 'refresh', NULL, '2025-07-01 09:00:00+00');
INSERT INTO public.units VALUES
	('01a2ecee-2c75-713b-b471-c8e524638ddc', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-3110-70d9-b253-0da16066be4d', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-31de-70dc-917c-701ad5788866', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-3247-72cd-964c-218f857d2343', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-329d-747b-bbd3-005fafb095e9', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-332d-7299-893e-906d868703c7', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-3405-721d-9228-79deef1cc619', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-34b1-77e2-a136-ebabdc3614d3', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-3574-7162-b543-3ee6b266299f', '01a2ecee-356b-7577-9c0f-e6c19bc667a4', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-366b-77ee-b0cd-5633affccc38', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'محل 2', 'عمارة النخيل', 'الرياض', 'shop', 'محل 2 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-3a54-7598-9d53-847966eda159', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-3bfc-7681-89df-5df9185e8743', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-3d45-721c-ae54-8b964dfc9dba', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-06-01 09:00:00+00', NULL),
	('01a2ecee-3de2-711b-8f5d-9e28e09a60c8', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-06-01 09:00:00+00', NULL),
	('01a2ecee-3eea-7104-b5dc-a82855138ee9', '01a2ecee-2c10-76a7-ab66-b16051b8b173', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-06-01 09:00:00+00', NULL);
INSERT INTO public.users VALUES
	('01a2ecee-2c10-76a7-ab66-b16051b8b173', '+966521910000', 'عبدالرحمن القحطاني', 'عبدالرحمن القحطاني', NULL, '2025-01-05 09:00:00+00', 'landlord', 'en', NULL, 3, '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-2c58-72bf-a136-5698fbaed41a', '+966520480001', 'أحمد الزهراني', 'احمد الزهراني', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-3326-715b-98fb-a725a2d856e7', '+966588160003', 'The stranger', 'the stranger', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-33c2-74da-a01d-feae2496a930', '+966531420004', 'The rightful', 'the rightful', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL),
	('01a2ecee-348e-709c-9422-6f2c2c8947f5', NULL, NULL, NULL, '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecee-356b-7577-9c0f-e6c19bc667a4', NULL, NULL, NULL, NULL, '2025-01-05 09:00:00+00', 'landlord', 'ar', NULL, 3, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00');
ALTER TABLE ONLY public."codeSends"
    ADD CONSTRAINT "codeSends_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.confirmations
    ADD CONSTRAINT confirmations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."documentCounters"
    ADD CONSTRAINT "documentCounters_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT "documents_confirmationId_key" UNIQUE ("confirmationId");
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."idempotencyKeys"
    ADD CONSTRAINT "idempotencyKeys_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.installments
    ADD CONSTRAINT installments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."jobRuns"
    ADD CONSTRAINT "jobRuns_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public."leaseDeclines"
    ADD CONSTRAINT "leaseDeclines_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.leases
    ADD CONSTRAINT leases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."requestPhotos"
    ADD CONSTRAINT "requestPhotos_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."signInCodes"
    ADD CONSTRAINT "signInCodes_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.units
    ADD CONSTRAINT units_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX "codeSends_phoneHash_sentAt" ON public."codeSends" USING btree ("phoneHash", "sentAt");
CREATE INDEX "comments_requestId_id" ON public.comments USING btree ("requestId", id);
CREATE UNIQUE INDEX "confirmations_installmentId" ON public.confirmations USING btree ("installmentId") WHERE (status = 'under_review'::text);
CREATE INDEX "confirmations_installmentId_id" ON public.confirmations USING btree ("installmentId", id);
CREATE INDEX "confirmations_landlordId_id" ON public.confirmations USING btree ("landlordId", id);
CREATE INDEX "confirmations_landlordId_receiptHash" ON public.confirmations USING btree ("landlordId", "receiptHash") WHERE ("receiptHash" IS NOT NULL);
CREATE INDEX "confirmations_landlordId_status_id" ON public.confirmations USING btree ("landlordId", status, id);
CREATE INDEX "confirmations_leaseId" ON public.confirmations USING btree ("leaseId");
CREATE INDEX "confirmations_receiptPath" ON public.confirmations USING btree ("receiptPath") WHERE ("receiptPath" IS NOT NULL);
CREATE INDEX "documents_landlordId_issueDate_id" ON public.documents USING btree ("landlordId", "issueDate", id);
CREATE INDEX "documents_landlordId_type_issueDate_id" ON public.documents USING btree ("landlordId", type, "issueDate", id);
CREATE UNIQUE INDEX "documents_landlordId_type_number" ON public.documents USING btree ("landlordId", type, number);
CREATE INDEX "documents_leaseId" ON public.documents USING btree ("leaseId");
CREATE INDEX "documents_pdfPath" ON public.documents USING btree ("pdfPath") WHERE ("pdfPath" IS NOT NULL);
CREATE INDEX "files_looseSince" ON public.files USING btree ("looseSince") WHERE ("looseSince" IS NOT NULL);
CREATE INDEX "files_uploaderId_createdAt" ON public.files USING btree ("uploaderId", "createdAt");
CREATE INDEX "installments_landlordId_dueDate_id" ON public.installments USING btree ("landlordId", "dueDate", id);
CREATE INDEX "installments_landlordId_status_dueDate_id_balance" ON public.installments USING btree ("landlordId", status, "dueDate", id, balance);
CREATE UNIQUE INDEX "installments_leaseId_seq" ON public.installments USING btree ("leaseId", seq);
CREATE INDEX "leaseDeclines_leaseId" ON public."leaseDeclines" USING btree ("leaseId");
CREATE INDEX "leases_landlordId_startDate_id" ON public.leases USING btree ("landlordId", "startDate", id);
CREATE INDEX "leases_tenantId" ON public.leases USING btree ("tenantId");
CREATE INDEX "leases_tenantPhone" ON public.leases USING btree ("tenantPhone");
CREATE INDEX "leases_unitId" ON public.leases USING btree ("unitId");
CREATE INDEX "notifications_leaseId" ON public.notifications USING btree ("leaseId");
CREATE INDEX "notifications_userId_id" ON public.notifications USING btree ("userId", id);
CREATE INDEX "notifications_userId_readAt" ON public.notifications USING btree ("userId", "readAt");
CREATE UNIQUE INDEX "notifications_userId_reminderKey" ON public.notifications USING btree ("userId", "reminderKey") WHERE ("reminderKey" IS NOT NULL);
CREATE INDEX "notifications_userId_updatedAt" ON public.notifications USING btree ("userId", "updatedAt");
CREATE INDEX "offers_landlordId_id" ON public.offers USING btree ("landlordId", id);
CREATE INDEX "offers_leaseId" ON public.offers USING btree ("leaseId");
CREATE INDEX "offers_pdfPath" ON public.offers USING btree ("pdfPath");
CREATE INDEX "offers_unitId_id" ON public.offers USING btree ("unitId", id);
CREATE INDEX "requestPhotos_path" ON public."requestPhotos" USING btree (path);
CREATE INDEX "requestPhotos_requestId" ON public."requestPhotos" USING btree ("requestId");
CREATE INDEX "requests_landlordId_id" ON public.requests USING btree ("landlordId", id);
CREATE INDEX "requests_landlordId_status" ON public.requests USING btree ("landlordId", status);
CREATE INDEX "requests_leaseId" ON public.requests USING btree ("leaseId");
CREATE INDEX "requests_unitId_id" ON public.requests USING btree ("unitId", id);
CREATE INDEX "sessions_newPhone" ON public.sessions USING btree ("newPhone") WHERE ("newPhone" IS NOT NULL);
CREATE INDEX "sessions_userId" ON public.sessions USING btree ("userId");
CREATE INDEX "tokens_sessionId" ON public.tokens USING btree ("sessionId");
CREATE INDEX "units_landlordId_id" ON public.units USING btree ("landlordId", id);
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT "comments_authorId_fkey" FOREIGN KEY ("authorId") REFERENCES public.users(id);
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT "comments_requestId_fkey" FOREIGN KEY ("requestId") REFERENCES public.requests(id);
ALTER TABLE ONLY public.confirmations
    ADD CONSTRAINT "confirmations_installmentId_fkey" FOREIGN KEY ("installmentId") REFERENCES public.installments(id);
ALTER TABLE ONLY public.confirmations
    ADD CONSTRAINT "confirmations_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id);
ALTER TABLE ONLY public.confirmations
    ADD CONSTRAINT "confirmations_receiptPath_fkey" FOREIGN KEY ("receiptPath") REFERENCES public.files(id);
ALTER TABLE ONLY public.confirmations
    ADD CONSTRAINT "confirmations_tenantId_fkey" FOREIGN KEY ("tenantId") REFERENCES public.users(id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT "documents_confirmationId_fkey" FOREIGN KEY ("confirmationId") REFERENCES public.confirmations(id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT "documents_landlordId_fkey" FOREIGN KEY ("landlordId") REFERENCES public.users(id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT "documents_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT "documents_pdfPath_fkey" FOREIGN KEY ("pdfPath") REFERENCES public.files(id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT "documents_tenantId_fkey" FOREIGN KEY ("tenantId") REFERENCES public.users(id);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT "files_uploaderId_fkey" FOREIGN KEY ("uploaderId") REFERENCES public.users(id);
ALTER TABLE ONLY public.installments
    ADD CONSTRAINT "installments_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."leaseDeclines"
    ADD CONSTRAINT "leaseDeclines_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."leaseDeclines"
    ADD CONSTRAINT "leaseDeclines_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.leases
    ADD CONSTRAINT "leases_landlordId_fkey" FOREIGN KEY ("landlordId") REFERENCES public.users(id);
ALTER TABLE ONLY public.leases
    ADD CONSTRAINT "leases_shownTenantId_fkey" FOREIGN KEY ("shownTenantId") REFERENCES public.users(id);
ALTER TABLE ONLY public.leases
    ADD CONSTRAINT "leases_tenantId_fkey" FOREIGN KEY ("tenantId") REFERENCES public.users(id);
ALTER TABLE ONLY public.leases
    ADD CONSTRAINT "leases_unitId_fkey" FOREIGN KEY ("unitId") REFERENCES public.units(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT "notifications_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT "notifications_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT "offers_landlordId_fkey" FOREIGN KEY ("landlordId") REFERENCES public.users(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT "offers_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT "offers_pdfPath_fkey" FOREIGN KEY ("pdfPath") REFERENCES public.files(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT "offers_unitId_fkey" FOREIGN KEY ("unitId") REFERENCES public.units(id);
ALTER TABLE ONLY public."requestPhotos"
    ADD CONSTRAINT "requestPhotos_path_fkey" FOREIGN KEY (path) REFERENCES public.files(id);
ALTER TABLE ONLY public."requestPhotos"
    ADD CONSTRAINT "requestPhotos_requestId_fkey" FOREIGN KEY ("requestId") REFERENCES public.requests(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT "requests_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT "requests_tenantId_fkey" FOREIGN KEY ("tenantId") REFERENCES public.users(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT "requests_unitId_fkey" FOREIGN KEY ("unitId") REFERENCES public.units(id);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT "tokens_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.units
    ADD CONSTRAINT "units_landlordId_fkey" FOREIGN KEY ("landlordId") REFERENCES public.users(id);
