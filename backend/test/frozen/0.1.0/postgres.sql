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
	('01a2ecf2-f26f-766e-b67f-6de747b6432b', '81827dcddb67dcdac909f3259b362dfe446b3435fb46cb2477b9c330277df00c', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f2b0-752d-b83d-daefd74f54ff', '43bca0ad0746a543a529c74fe27975b79f9b4706574664e2ee96920248b4cd44', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f345-7568-bc8c-0a4312af0dd7', '76c3d46c40adebc1df6db1e74c100dad9b74c08f4210d27af69b7282c9065379', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f391-71bc-9f4f-e3df96c1a470', 'f73d3eec774e6491b3c772e3cca6447899e7b3f1edff5d205e80c5d2a08ea497', '2025-06-01 09:00:00+00');
INSERT INTO public.comments VALUES
	('01a2ecf2-f0b1-744a-9bc2-c181a4416413', '01a2ecf2-f037-729d-826b-9112e73e35c4', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'الفني في الطريق', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f0e0-74da-878e-327b9f3f3382', '01a2ecf2-f037-729d-826b-9112e73e35c4', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'It''s fixed;
thanks', '2025-01-05 09:00:00+00');
INSERT INTO public.confirmations VALUES
	('01a2ecf2-e259-76bb-a317-5bc14873fb9c', '01a2ecf2-deed-75e8-8549-6b8ff60c4f75', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '11731591d0e119e1f54b38292a4fc1a9501a4fca', 'b0d6b92c3c7a2ff96c2f3053581bd9d3a119bc135a920976ccb995638131c385', 'rejected', 'الإيصال غير واضح', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e35d-724f-9995-0eb65a628141', '01a2ecf2-deed-75e8-8549-6b8ff60c4f75', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 1499000, 1500000, 1000, 'waive', '2025-01-01', 'bank_transfer', 'حوالة الراجحي', '11731591d0e119e1f54b38292a4fc1a9501a4fca', 'b0d6b92c3c7a2ff96c2f3053581bd9d3a119bc135a920976ccb995638131c385', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e436-7146-8296-d26c577ca4a2', '01a2ecf2-deed-75e8-8549-6f37425e2567', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 500000, 1500000, 0, 'keep', '2025-01-01', 'cash', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e4a5-7603-a2a3-2f57bd4301c9', '01a2ecf2-deed-75e8-8549-6f37425e2567', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 900000, 1000000, 100000, 'waive', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'reversed', NULL, 'لم تصل الحوالة', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e57c-73ff-ae64-24f0efde52e5', '01a2ecf2-deed-75e8-8549-71682a4b4112', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '11731591d0e119e1f54b38292a4fc1a9501a4fca', 'b0d6b92c3c7a2ff96c2f3053581bd9d3a119bc135a920976ccb995638131c385', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e603-75cc-889f-400f32dd868e', '01a2ecf2-deed-75e8-8549-7731b1cb5d41', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 0, 1500000, 1500000, 'waive', '2025-01-01', 'bank_transfer', 'مقابل الترميم', NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e6e3-70b8-9931-cbc518f7fef0', '01a2ecf2-e64f-7264-bd9a-5f12be40712c', '01a2ecf2-e646-74fe-b58d-658c7e489492', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 1000000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '63a7ab796514c87fb675323ef6c32d6f1d855be7', 'a68c1c30928b991ef438136c9c0a22d0ae060d58cda3c9897f6ed609011e6a54', 'under_review', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e700-7354-b4a5-a40bb09b826d', '01a2ecf2-e64f-7264-bd9a-5bd8739dd5f2', '01a2ecf2-e646-74fe-b58d-658c7e489492', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 6100000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '63a7ab796514c87fb675323ef6c32d6f1d855be7', 'a68c1c30928b991ef438136c9c0a22d0ae060d58cda3c9897f6ed609011e6a54', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e80d-77e4-8ae0-89885ad0fd93', '01a2ecf2-e7a9-7324-8043-46640508b9e4', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 3000000, 1500000, 0, NULL, '2025-01-04', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e84c-70fc-805a-6d221b06f744', '01a2ecf2-e7a9-7324-8043-5300692ad0ec', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 2000000, 1500000, 0, NULL, '2024-12-20', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e87e-72e8-9184-7049ad49c44a', '01a2ecf2-e7a9-7324-8043-4f0d1a2117ab', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 2500000, 1000000, 0, NULL, '2024-12-10', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e8cf-768f-8e72-be0ff4c3e316', '01a2ecf2-e8b0-7572-b93f-f2295c92af00', '01a2ecf2-e8af-735d-887d-d337e70321d8', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'history', 1500000, 1500000, 0, NULL, '2024-01-01', 'other', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e8cf-768f-8e72-c12471526b85', '01a2ecf2-e8b0-7572-b93f-f6e0b83e95f0', '01a2ecf2-e8af-735d-887d-d337e70321d8', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'history', 1500000, 1500000, 0, NULL, '2024-04-01', 'other', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e957-723f-988d-71d383009691', '01a2ecf2-e913-733f-9f34-6a19cbbd4c53', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'a75e84a65ea9dc07b07b732462c3a8b4f88ffd85', 'ed80637abdeb98e5c6172b60851b675e1eedbeae817ca114c999c431eca90010', 'rejected', 'الإيصال غير واضح', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ea60-7688-92ed-856606ab2111', '01a2ecf2-ea38-72e4-8933-393e519820e7', '01a2ecf2-ea38-72e4-8933-35909809c284', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 100000, 6000000, 0, 'keep', '2025-01-01', 'cash', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ea9c-7353-b93f-7e9f6369862c', '01a2ecf2-ea38-72e4-8933-393e519820e7', '01a2ecf2-ea38-72e4-8933-35909809c284', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e9c2-767c-93cb-796f064e6c81', 'tenant', 50000, 5900000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'cc765fbe5cda9db990453da1d9cd3a20d85d234e', 'a2f0c2481634891399ab27d81664846ee6d1740cbc45f4223f8c4a55e903acb4', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ebb6-73ba-b052-2cb288294a87', '01a2ecf2-eb89-727b-ace1-a54affcfdd06', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb65-721c-b9d1-f63ba9652ff5', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '18241090d4dacd7cb6536e0a6863482bdd3c1996', '8c918b6065699cc1eeba44790e1a36565b30581b4dce68ae13f6b6182098b4d6', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ebdd-779c-ab49-62d26aac0331', '01a2ecf2-eb89-727b-ace1-a928ddef6001', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb65-721c-b9d1-f63ba9652ff5', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '18241090d4dacd7cb6536e0a6863482bdd3c1996', '8c918b6065699cc1eeba44790e1a36565b30581b4dce68ae13f6b6182098b4d6', 'under_review', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ec49-75c8-8235-508948c483bb', '01a2ecf2-ec2a-73ff-9703-5c387820417e', '01a2ecf2-ec2a-73ff-9703-5abfb80f099c', '01a2ecf2-ec07-737b-af62-2c9f061827ac', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'f4e45f290ff3ef5a18e957cfa1f17318be94078a', 'c4d3f2e25e67311dabf56745e8eabb6c668ff4daee31190682992ac5d78cdbf0', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ec6d-740c-b637-e0e2bf82d34c', '01a2ecf2-ec2a-73ff-9703-60b396ca1b87', '01a2ecf2-ec2a-73ff-9703-5abfb80f099c', '01a2ecf2-ec07-737b-af62-2c9f061827ac', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'f4e45f290ff3ef5a18e957cfa1f17318be94078a', 'c4d3f2e25e67311dabf56745e8eabb6c668ff4daee31190682992ac5d78cdbf0', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f427-750f-85b7-6022c5b8dbaa', '01a2ecf2-f417-74f7-8064-2d5bd0344d5e', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f430-759e-a235-a727bad904d2', '01a2ecf2-f417-74f7-8064-3776abc7f42c', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 1500000, 1500000, 0, NULL, '2025-01-03', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f4e8-748d-a362-0d492df4d34c', '01a2ecf2-f4c9-70da-9fef-a5866568fea2', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 3000000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f50c-722b-89fe-358bd0c480a7', '01a2ecf2-f4c9-70da-9fef-ac9f9a5356db', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 1400000, 1500000, 100000, 'waive', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f5ed-721f-90b6-6af1210a7042', '01a2ecf2-f4c9-70da-9fef-b2a5eb690f0e', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '738c78e27df3778a5490327ad1afe3bda0a28975', '412849e9057f8453050a2ef890225437d1af6055b8c968164e256d35edb84a7b', 'under_review', NULL, NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f6aa-719b-8b8b-e81e67061cc0', '01a2ecf2-f66f-75fe-84cc-0cf1d5445ddb', '01a2ecf2-f661-7639-95c9-54804bb25130', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 400000, 3000000, 0, 'keep', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f743-7026-b4a6-996079a23186', '01a2ecf2-ef36-77cf-ab37-ed8e36e43595', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'landlord', 10000, 6000000, 0, 'keep', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00');
INSERT INTO public."documentCounters" VALUES
	('01a2ecf2-dd99-7697-a268-e0981b21a732:invoice', 4),
	('01a2ecf2-dd99-7697-a268-e0981b21a732:receipt_voucher', 16),
	('01a2ecf2-ec07-737b-af62-2c9f061827ac:receipt_voucher', 1);
INSERT INTO public.documents VALUES
	('01a2ecf2-e3d2-7252-96f5-b1cad8a25e2b', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-e35d-724f-9995-0eb65a628141', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'receipt_voucher', 'RV-000001', 1499000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e461-73f9-922b-50572c16fbd4', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-e436-7146-8296-d26c577ca4a2', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'receipt_voucher', 'RV-000002', 500000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e4a6-71c9-bd5a-eb32939dadc8', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-e4a5-7603-a2a3-2f57bd4301c9', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'receipt_voucher', 'RV-000003', 900000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e721-760b-a02e-ec7fe5093541', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e646-74fe-b58d-658c7e489492', '01a2ecf2-e700-7354-b4a5-a40bb09b826d', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'receipt_voucher', 'RV-000004', 6100000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e80d-77e4-8ae0-8e64fe0cd2df', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-e80d-77e4-8ae0-89885ad0fd93', NULL, 'receipt_voucher', 'RV-000005', 3000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e84c-70fc-805a-70c644e470cc', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-e84c-70fc-805a-6d221b06f744', NULL, 'receipt_voucher', 'RV-000006', 2000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e87f-755a-98bc-1aa1e8e9645c', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-e87e-72e8-9184-7049ad49c44a', NULL, 'receipt_voucher', 'RV-000007', 2500000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e8df-70de-98b8-fc6d90b72c3e', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e8af-735d-887d-d337e70321d8', NULL, NULL, 'invoice', 'INV-000001', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-ea60-7688-92ed-8bb9a94e9a5b', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ea38-72e4-8933-35909809c284', '01a2ecf2-ea60-7688-92ed-856606ab2111', NULL, 'receipt_voucher', 'RV-000008', 100000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-eaba-7488-8425-f4f4282921df', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ea38-72e4-8933-35909809c284', NULL, NULL, 'invoice', 'INV-000002', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-eb47-73a8-9460-9dade1165ca8', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb18-716f-bf97-39eabbf0cef5', NULL, NULL, 'invoice', 'INV-000003', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-ebc9-753c-b1bd-bcdfe199adad', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', '01a2ecf2-ebb6-73ba-b052-2cb288294a87', '01a2ecf2-eb65-721c-b9d1-f63ba9652ff5', 'receipt_voucher', 'RV-000009', 3000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-ec60-71ed-b846-9cf3c80fd528', '01a2ecf2-ec07-737b-af62-2c9f061827ac', '01a2ecf2-ec2a-73ff-9703-5abfb80f099c', '01a2ecf2-ec49-75c8-8235-508948c483bb', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'receipt_voucher', 'RV-000001', 3000000, '2025-01-05', NULL, NULL, 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-eccd-742b-8ef2-b069ded38e61', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, NULL, NULL, 'payment_voucher', 'س/12', 25050, '2025-01-05', 'bdff5cc2174fe03f5fc57b913af6db61e0bfd28f', 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-ecd4-7005-b9f5-1327386960b0', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, NULL, NULL, 'receipt_voucher', 'RV-000010', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-f14a-71ca-839c-c0390e29b314', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', NULL, '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'invoice', 'INV-000004', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-f427-750f-85b7-6557d375104d', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-f427-750f-85b7-6022c5b8dbaa', NULL, 'receipt_voucher', 'RV-000011', 1500000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecf2-f432-7319-81d9-24f08bc22b37', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-f430-759e-a235-a727bad904d2', NULL, 'receipt_voucher', 'RV-000012', 1500000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecf2-f4f0-715f-a64d-8df59118e998', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-f4e8-748d-a362-0d492df4d34c', NULL, 'receipt_voucher', 'RV-000013', 3000000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecf2-f50c-722b-89fe-39b66fa2ed85', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-f50c-722b-89fe-358bd0c480a7', NULL, 'receipt_voucher', 'RV-000014', 1400000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecf2-f6b7-72b8-8695-6d7798bca135', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-f661-7639-95c9-54804bb25130', '01a2ecf2-f6aa-719b-8b8b-e81e67061cc0', NULL, 'receipt_voucher', 'RV-000015', 400000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00'),
	('01a2ecf2-f744-765f-b357-7ae9aee13d2c', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', '01a2ecf2-f743-7026-b4a6-996079a23186', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'receipt_voucher', 'RV-000016', 10000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-06-01 09:00:00+00');
INSERT INTO public.files VALUES
	('11731591d0e119e1f54b38292a4fc1a9501a4fca', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'uploaded', 'application/pdf', 'b0d6b92c3c7a2ff96c2f3053581bd9d3a119bc135a920976ccb995638131c385', NULL, '2025-01-05 09:00:00+00'),
	('18241090d4dacd7cb6536e0a6863482bdd3c1996', '01a2ecf2-eb65-721c-b9d1-f63ba9652ff5', 'uploaded', 'application/pdf', '8c918b6065699cc1eeba44790e1a36565b30581b4dce68ae13f6b6182098b4d6', NULL, '2025-01-05 09:00:00+00'),
	('63a7ab796514c87fb675323ef6c32d6f1d855be7', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'uploaded', 'application/pdf', 'a68c1c30928b991ef438136c9c0a22d0ae060d58cda3c9897f6ed609011e6a54', NULL, '2025-01-05 09:00:00+00'),
	('70f541d0bc9a7ca9b90a8dce83608c1d983ef8e4', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'drawn', 'application/pdf', '0d5ac6e522f78a88aae5f476195c3f7fb43e17fe2ea2900e48e41f933c2a6f52', NULL, '2025-01-05 09:00:00+00'),
	('738c78e27df3778a5490327ad1afe3bda0a28975', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'uploaded', 'application/pdf', '412849e9057f8453050a2ef890225437d1af6055b8c968164e256d35edb84a7b', NULL, '2025-06-01 09:00:00+00'),
	('a75e84a65ea9dc07b07b732462c3a8b4f88ffd85', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'uploaded', 'application/pdf', 'ed80637abdeb98e5c6172b60851b675e1eedbeae817ca114c999c431eca90010', NULL, '2025-01-05 09:00:00+00'),
	('bdff5cc2174fe03f5fc57b913af6db61e0bfd28f', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'uploaded', 'application/pdf', '03b408df4a82c8a3695ca6854f814f6d7ba2d14329afddbe3778ec57003832d4', NULL, '2025-01-05 09:00:00+00'),
	('cc765fbe5cda9db990453da1d9cd3a20d85d234e', '01a2ecf2-e9c2-767c-93cb-796f064e6c81', 'uploaded', 'application/pdf', 'a2f0c2481634891399ab27d81664846ee6d1740cbc45f4223f8c4a55e903acb4', NULL, '2025-01-05 09:00:00+00'),
	('f4e45f290ff3ef5a18e957cfa1f17318be94078a', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'uploaded', 'application/pdf', 'c4d3f2e25e67311dabf56745e8eabb6c668ff4daee31190682992ac5d78cdbf0', NULL, '2025-01-05 09:00:00+00'),
	('fa17f6471522c01537e5e630e6fe1f0b8614b6e3', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'uploaded', 'image/jpeg', 'ec5fde5f1c79c6e97abe73adf2740d113070d26d822db7c67ceb41342504da63', NULL, '2025-01-05 09:00:00+00');
INSERT INTO public."idempotencyKeys" VALUES
	('56133a04521a9657e242df4aa6d6a745852067a9c2ed979274e9975915c4becc', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', '7abd18ee591bb0223381989e76cd0d91003cb1a259a84c504494fcf890c7dcc8', '{"id":"01a2ecf2-f743-7026-b4a6-996079a23186","installmentId":"01a2ecf2-ef36-77cf-ab37-ed8e36e43595","leaseId":"01a2ecf2-ef35-7528-afa9-069e4f6382a8","tenantId":null,"source":"landlord","amount":"100.00","dueAmount":"60000.00","waived":"0.00","shortfall":"keep","paidOn":"2025-01-01","method":"bank_transfer","note":null,"receiptPath":null,"status":"approved","rejectReason":null,"reverseReason":null,"documentId":"01a2ecf2-f744-765f-b357-7ae9aee13d2c","documentNumber":"RV-000016","reviewedAt":"2025-06-01T09:00:00.000Z","createdAt":"2025-06-01T09:00:00.000Z","updatedAt":"2025-06-01T09:00:00.000Z","party":"landlord","unit":{"id":"01a2ecf2-ef2a-73b5-8e91-20cca8aa19d8","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"},"landlordName":"عبدالرحمن القحطاني","tenantName":"أحمد الزهراني","tenantPhone":"+966584550001","installment":{"id":"01a2ecf2-ef36-77cf-ab37-ed8e36e43595","seq":1,"dueDate":"2025-01-01","amount":"60000.00","balance":"59900.00","status":"unpaid"},"duplicateOf":[],"timeline":[{"event":"recorded","at":"2025-06-01T09:00:00.000Z","confirmationId":"01a2ecf2-f743-7026-b4a6-996079a23186","amount":"100.00","waived":"0.00","reason":null}],"effects":{"reversal":{"reopens":[{"seq":1,"dueDate":"2025-01-01","amount":"100.00"}],"credit":"0.00"}}}', '2025-06-01 09:00:00+00');
INSERT INTO public.installments VALUES
	('01a2ecf2-deed-75e8-8549-6b8ff60c4f75', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 1500000, 'paid', 1499000, 1000, 0, '2025-01-01', NULL),
	('01a2ecf2-deed-75e8-8549-6f37425e2567', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2025-04-01', 1500000, 'unpaid', 500000, 0, 1000000, NULL, NULL),
	('01a2ecf2-deed-75e8-8549-71682a4b4112', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', 3, '2025-07-01', 1500000, 'unpaid', 0, 0, 1500000, NULL, NULL),
	('01a2ecf2-deed-75e8-8549-7731b1cb5d41', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-dd99-7697-a268-e0981b21a732', 4, '2025-10-01', 1500000, 'paid', 0, 1500000, 0, '2025-01-01', NULL),
	('01a2ecf2-e64f-7264-bd9a-5bd8739dd5f2', '01a2ecf2-e646-74fe-b58d-658c7e489492', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecf2-e64f-7264-bd9a-5f12be40712c', '01a2ecf2-e646-74fe-b58d-658c7e489492', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2025-04-01', 1500000, 'pending_review', 500000, 0, 1000000, NULL, NULL),
	('01a2ecf2-e64f-7264-bd9a-616a727a5e5d', '01a2ecf2-e646-74fe-b58d-658c7e489492', '01a2ecf2-dd99-7697-a268-e0981b21a732', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecf2-e64f-7264-bd9a-64383f020a89', '01a2ecf2-e646-74fe-b58d-658c7e489492', '01a2ecf2-dd99-7697-a268-e0981b21a732', 4, '2025-10-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecf2-e7a9-7324-8043-46640508b9e4', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-04', NULL),
	('01a2ecf2-e7a9-7324-8043-49e2f3e1a721', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-20', NULL),
	('01a2ecf2-e7a9-7324-8043-4f0d1a2117ab', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-dd99-7697-a268-e0981b21a732', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-10', NULL),
	('01a2ecf2-e7a9-7324-8043-5300692ad0ec', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-dd99-7697-a268-e0981b21a732', 4, '2025-10-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-20', NULL),
	('01a2ecf2-e8b0-7572-b93f-f2295c92af00', '01a2ecf2-e8af-735d-887d-d337e70321d8', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2024-01-01', 1500000, 'paid', 1500000, 0, 0, '2024-01-01', NULL),
	('01a2ecf2-e8b0-7572-b93f-f6e0b83e95f0', '01a2ecf2-e8af-735d-887d-d337e70321d8', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2024-04-01', 1500000, 'paid', 1500000, 0, 0, '2024-04-01', NULL),
	('01a2ecf2-e8b0-7572-b93f-f8eeda0ecb94', '01a2ecf2-e8af-735d-887d-d337e70321d8', '01a2ecf2-dd99-7697-a268-e0981b21a732', 3, '2024-07-01', 500000, 'unpaid', 0, 0, 500000, NULL, NULL),
	('01a2ecf2-e913-733f-9f34-5d13bdbaf444', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 2500000, 'unpaid', 0, 0, 2500000, NULL, NULL),
	('01a2ecf2-e913-733f-9f34-631b6cd3c552', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2025-07-01', 2500000, 'unpaid', 0, 0, 2500000, NULL, NULL),
	('01a2ecf2-e913-733f-9f34-678f991aa189', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', '01a2ecf2-dd99-7697-a268-e0981b21a732', 3, '2025-07-01', 1500000, 'cancelled', 0, 0, 0, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e913-733f-9f34-6a19cbbd4c53', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', '01a2ecf2-dd99-7697-a268-e0981b21a732', 4, '2025-10-01', 1500000, 'cancelled', 0, 0, 0, NULL, '2025-01-05 09:00:00+00'),
	('01a2ecf2-ea38-72e4-8933-393e519820e7', '01a2ecf2-ea38-72e4-8933-35909809c284', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 6000000, 'unpaid', 100000, 0, 5900000, NULL, NULL),
	('01a2ecf2-eb18-716f-bf97-3f7194e1103f', '01a2ecf2-eb18-716f-bf97-39eabbf0cef5', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 6000000, 'unpaid', 0, 0, 6000000, NULL, NULL),
	('01a2ecf2-eb89-727b-ace1-a54affcfdd06', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 3000000, 'paid', 3000000, 0, 0, '2025-01-01', NULL),
	('01a2ecf2-eb89-727b-ace1-a928ddef6001', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2025-07-01', 3000000, 'pending_review', 0, 0, 3000000, NULL, NULL),
	('01a2ecf2-ec2a-73ff-9703-5c387820417e', '01a2ecf2-ec2a-73ff-9703-5abfb80f099c', '01a2ecf2-ec07-737b-af62-2c9f061827ac', 1, '2024-01-01', 3000000, 'paid', 3000000, 0, 0, '2025-01-01', NULL),
	('01a2ecf2-ec2a-73ff-9703-60b396ca1b87', '01a2ecf2-ec2a-73ff-9703-5abfb80f099c', '01a2ecf2-ec07-737b-af62-2c9f061827ac', 2, '2024-07-01', 3000000, 'unpaid', 0, 0, 3000000, NULL, NULL),
	('01a2ecf2-ef36-77cf-ab37-ed8e36e43595', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 6000000, 'unpaid', 10000, 0, 5990000, NULL, NULL),
	('01a2ecf2-f181-7493-b101-75efcf533dcb', '01a2ecf2-f180-725f-a96e-2c8383aca60b', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-06-03', 6000000, 'unpaid', 0, 0, 6000000, NULL, NULL),
	('01a2ecf2-f417-74f7-8064-2d5bd0344d5e', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecf2-f417-74f7-8064-30feeb42b5f2', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2025-04-01', 1500000, 'unpaid', 0, 0, 1500000, NULL, NULL),
	('01a2ecf2-f417-74f7-8064-3776abc7f42c', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-dd99-7697-a268-e0981b21a732', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-03', NULL),
	('01a2ecf2-f417-74f7-8064-3851c00ed981', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-dd99-7697-a268-e0981b21a732', 4, '2025-10-01', 1500000, 'cancelled', 0, 0, 0, NULL, NULL),
	('01a2ecf2-f4c9-70da-9fef-a5866568fea2', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecf2-f4c9-70da-9fef-aadb97f22019', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL),
	('01a2ecf2-f4c9-70da-9fef-ac9f9a5356db', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-dd99-7697-a268-e0981b21a732', 3, '2025-07-01', 1500000, 'paid', 1400000, 100000, 0, '2025-01-01', NULL),
	('01a2ecf2-f4c9-70da-9fef-b2a5eb690f0e', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-dd99-7697-a268-e0981b21a732', 4, '2025-10-01', 1500000, 'pending_review', 0, 0, 1500000, NULL, NULL),
	('01a2ecf2-f66f-75fe-84cc-0ba0050cb274', '01a2ecf2-f661-7639-95c9-54804bb25130', '01a2ecf2-dd99-7697-a268-e0981b21a732', 1, '2025-01-01', 3000000, 'unpaid', 400000, 0, 2600000, NULL, NULL),
	('01a2ecf2-f66f-75fe-84cc-0cf1d5445ddb', '01a2ecf2-f661-7639-95c9-54804bb25130', '01a2ecf2-dd99-7697-a268-e0981b21a732', 2, '2025-07-01', 3000000, 'cancelled', 0, 0, 0, NULL, NULL);
INSERT INTO public."jobRuns" VALUES
	('daily', '2025-06-01');
INSERT INTO public.kysely_migration VALUES
	('0001-first-tables', '2027-01-06T21:41:23.011Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public."leaseDeclines" VALUES
	('01a2ecf2-eb4f-71f1-ab0d-94641d2521dd', '01a2ecf2-eb18-716f-bf97-39eabbf0cef5', '01a2ecf2-e9c2-767c-93cb-796f064e6c81');
INSERT INTO public.leases VALUES
	('01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '01a2ecf2-de99-7565-b9b3-39979515d400', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', 'أبو فهد', 'ابو فهد +966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 500000, NULL, NULL, 1999000, 1501000, 2500000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e646-74fe-b58d-658c7e489492', '01a2ecf2-e629-7650-8ce3-099a045a7776', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, NULL, NULL, 6100000, 0, 1000000, 1100000, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '01a2ecf2-e776-723d-b63b-81d1b94ffae3', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', NULL, '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, NULL, NULL, 7500000, 0, 0, 1500000, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e8af-735d-887d-d337e70321d8', '01a2ecf2-e8a0-77a9-b1a8-7a4660684141', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966525950002', 'عبد الله بن أحمد', 'عبد الله بن احمد +966525950002 0525950002', NULL, NULL, NULL, '2024-01-01', '2024-07-31', 6000000, 'quarterly', 'prorated', 0, NULL, NULL, 3000000, 0, 500000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-e913-733f-9f34-5837f6ed97ce', '01a2ecf2-e904-77aa-b8f4-576b2c224fac', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '2025-01-05', '2025-01-01', '2025-12-31', 5000000, 'semiannual', NULL, 0, NULL, NULL, 0, 0, 5000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-ea38-72e4-8933-35909809c284', '01a2ecf2-ea1d-7703-a5c5-1c4672dc30c6', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966535610004', 'نورة', 'نوره +966535610004 0535610004', '01a2ecf2-eadb-763b-b5da-7d88b9f84a7e', NULL, '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, NULL, 100000, 0, 5900000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-eb18-716f-bf97-39eabbf0cef5', '01a2ecf2-eb15-75ef-a873-b2b1cb06b506', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966545670003', 'سعد', 'سعد +966545670003 0545670003', NULL, NULL, NULL, '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, '2025-01-05 09:00:00+00', 0, 0, 6000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-eb89-727b-ace1-a2ed764c7a25', '01a2ecf2-eb83-7383-b077-b028c03c39d0', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, NULL, '', NULL, NULL, NULL, '2025-01-01', '2025-12-31', 6000000, 'semiannual', NULL, 0, NULL, NULL, 3000000, 0, 3000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-ec2a-73ff-9703-5abfb80f099c', '01a2ecf2-ec23-7146-b53b-f08897165a6c', '01a2ecf2-ec07-737b-af62-2c9f061827ac', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '2025-01-05', '2024-01-01', '2024-12-31', 6000000, 'semiannual', NULL, 0, NULL, NULL, 3000000, 0, 3000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-ef35-7528-afa9-069e4f6382a8', '01a2ecf2-ef2a-73b5-8e91-20cca8aa19d8', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, NULL, 10000, 0, 5990000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-f180-725f-a96e-2c8383aca60b', '01a2ecf2-f16b-757e-a8b7-fc33f3159441', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', NULL, '2025-01-05', '2025-06-03', '2026-06-02', 6000000, 'annual', NULL, 0, NULL, NULL, 0, 0, 6000000, 0, '2025-01-05 09:00:00+00'),
	('01a2ecf2-f416-72ed-8949-eb5fa7a41978', '01a2ecf2-f405-7230-a553-94b93782ad0d', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', NULL, '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, '2025-05-15', NULL, 3000000, 0, 1500000, 0, '2025-06-01 09:00:00+00'),
	('01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '01a2ecf2-f491-747c-90c0-6dc13b31160c', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, '2025-05-15', NULL, 4400000, 100000, 1500000, 0, '2025-06-01 09:00:00+00'),
	('01a2ecf2-f661-7639-95c9-54804bb25130', '01a2ecf2-f645-7683-91e9-be7d560c3544', '01a2ecf2-dd99-7697-a268-e0981b21a732', '+966584550001', NULL, '+966584550001 0584550001', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', NULL, '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'semiannual', NULL, 0, '2025-03-01', NULL, 400000, 0, 2600000, 0, '2025-06-01 09:00:00+00');
INSERT INTO public.notifications VALUES
	('01a2ecf2-df0b-75f1-b62f-785f23ee0927', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'tenant', 'lease_linked', 'lease', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e25a-72da-a4ab-80e08b1d1147', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-e259-76bb-a317-5bc14873fb9c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e2f1-7228-94e3-ca53af21b296', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'tenant', 'payment_rejected', 'confirmation', '01a2ecf2-e259-76bb-a317-5bc14873fb9c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1,"reason":"الإيصال غير واضح"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e35d-724f-9995-1030f97abfd9', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-e35d-724f-9995-0eb65a628141', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14990.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e3e5-702a-8ee7-a28032a4b515', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'tenant', 'payment_approved', 'confirmation', '01a2ecf2-e35d-724f-9995-0eb65a628141', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14990.00","seq":1,"waived":"10.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e473-71d9-888f-351b237b7bf7', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-e436-7146-8296-d26c577ca4a2', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"5000.00","seq":2,"balance":"10000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e4a6-71c9-bd5a-ee64fac815b8', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-e4a5-7603-a2a3-2f57bd4301c9', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"9000.00","seq":2,"waived":"1000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e51e-7729-bfa9-0d942c7cf34c', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'tenant', 'payment_reversed', 'confirmation', '01a2ecf2-e4a5-7603-a2a3-2f57bd4301c9', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"9000.00","seq":2,"reason":"لم تصل الحوالة","seqs":[2]}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e57c-73ff-ae64-2ad882b39735', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-e57c-73ff-ae64-24f0efde52e5', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e5d8-73b0-b9b6-3ac0cdc78b29', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'landlord', 'payment_withdrawn', 'confirmation', '01a2ecf2-e57c-73ff-ae64-24f0efde52e5', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e604-730c-81ca-f35903d1f0d3', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'tenant', 'payment_written_off', 'confirmation', '01a2ecf2-e603-75cc-889f-400f32dd868e', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"0.00","seq":4,"waived":"15000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e651-741d-b404-9f81e6228f1c', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e646-74fe-b58d-658c7e489492', 'tenant', 'lease_linked', 'lease', '01a2ecf2-e646-74fe-b58d-658c7e489492', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e6e4-7686-b5b7-ec4924642104', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e646-74fe-b58d-658c7e489492', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-e6e3-70b8-9931-cbc518f7fef0', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"10000.00","seq":2}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e707-76ec-8d32-0a9450ed207b', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e646-74fe-b58d-658c7e489492', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-e700-7354-b4a5-a40bb09b826d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"61000.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e721-760b-a02e-f3d9cc39eec6', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e646-74fe-b58d-658c7e489492', 'tenant', 'payment_approved', 'confirmation', '01a2ecf2-e700-7354-b4a5-a40bb09b826d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"61000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e7aa-75a4-8ebb-6f153f44f78a', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', 'tenant', 'lease_linked', 'lease', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e80e-742b-9011-3568e2f05f3e', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-e80d-77e4-8ae0-89885ad0fd93', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e84d-733b-9c6e-0b8c5aa8a824', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-e84c-70fc-805a-6d221b06f744', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"20000.00","seq":4}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e87f-755a-98bc-1e0dbbb90200', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e7a8-76b5-bcd0-5ba826d6299f', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-e87e-72e8-9184-7049ad49c44a', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"25000.00","seq":3}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e914-7497-b256-0770c73ab6a7', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', 'tenant', 'lease_linked', 'lease', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e957-723f-988d-75478407f81d', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-e957-723f-988d-71d383009691', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e974-7788-a82f-c427700531db', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', 'tenant', 'payment_rejected', 'confirmation', '01a2ecf2-e957-723f-988d-71d383009691', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4,"reason":"الإيصال غير واضح"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e9ad-77cb-90c5-15c54059cfbd', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', 'tenant', 'lease_changed', 'lease', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ea9c-7353-b93f-82dae3c427af', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ea38-72e4-8933-35909809c284', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-ea9c-7353-b93f-7e9f6369862c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"500.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-eab2-7510-9e53-b61060771442', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ea38-72e4-8933-35909809c284', 'landlord', 'request_opened', 'request', '01a2ecf2-eab2-7510-9e53-b28b71b919e0', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-eb08-70f0-ab1b-2be964d1481b', '01a2ecf2-eadb-763b-b5da-7d88b9f84a7e', '01a2ecf2-ea38-72e4-8933-35909809c284', 'tenant', 'lease_linked', 'lease', '01a2ecf2-ea38-72e4-8933-35909809c284', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-eb4f-71f1-ab0d-9b4d8bfd98f9', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb18-716f-bf97-39eabbf0cef5', 'landlord', 'lease_declined', 'lease', '01a2ecf2-eb18-716f-bf97-39eabbf0cef5', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ebbf-74e9-940b-a3a877f8b84f', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-ebb6-73ba-b052-2cb288294a87', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ebde-71e7-954e-01f443b975f3', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-ebdd-779c-ab49-62d26aac0331', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":2}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ebea-71b8-94ac-011d85825d3f', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', 'landlord', 'request_opened', 'request', '01a2ecf2-ebea-71b8-94ab-fdd0b7ec38fd', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ec2b-751e-b341-128494bd7e88', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-ec2a-73ff-9703-5abfb80f099c', 'tenant', 'lease_linked', 'lease', '01a2ecf2-ec2a-73ff-9703-5abfb80f099c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2024-01-01","endDate":"2024-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ec61-71b6-ab5e-8ae9410caf95', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-ec2a-73ff-9703-5abfb80f099c', 'tenant', 'payment_approved', 'confirmation', '01a2ecf2-ec49-75c8-8235-508948c483bb', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ef37-747f-a31a-72a22c5bbdd0', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'tenant', 'lease_linked', 'lease', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f038-754f-b594-279bb0e4b0c2', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'landlord', 'request_opened', 'request', '01a2ecf2-f037-729d-826b-9112e73e35c4', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f072-714a-8c97-26df4af4e015', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'tenant', 'request_moved', 'request', '01a2ecf2-f037-729d-826b-9112e73e35c4', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","requestStatus":"in_progress"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f0b2-762c-b28c-b89fa9f9ade7', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'tenant', 'request_commented', 'request', '01a2ecf2-f037-729d-826b-9112e73e35c4', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f0e0-74da-878e-35fc6d5b50e0', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'landlord', 'request_commented', 'request', '01a2ecf2-f037-729d-826b-9112e73e35c4', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f107-706d-8a04-209dd04cd126', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'tenant', 'request_moved', 'request', '01a2ecf2-f037-729d-826b-9112e73e35c4', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","requestStatus":"resolved"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f11b-76da-9140-8ce4a5224e08', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'landlord', 'request_moved', 'request', '01a2ecf2-f037-729d-826b-9112e73e35c4', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","requestStatus":"closed"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f182-751d-b06c-8334f9b2759c', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f180-725f-a96e-2c8383aca60b', 'tenant', 'lease_linked', 'lease', '01a2ecf2-f180-725f-a96e-2c8383aca60b', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-06-03","endDate":"2026-06-02"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f249-7560-91d4-65be15f9cac6', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-e913-733f-9f34-5837f6ed97ce', 'tenant', 'overdue', 'installment', '01a2ecf2-e913-733f-9f34-5d13bdbaf444', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"25000.00","dueDate":"2025-01-01"}', '01a2ecf2-e913-733f-9f34-5d13bdbaf444:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f249-7560-91d4-6903b7eebfcb', '01a2ecf2-eadb-763b-b5da-7d88b9f84a7e', '01a2ecf2-ea38-72e4-8933-35909809c284', 'tenant', 'overdue', 'installment', '01a2ecf2-ea38-72e4-8933-393e519820e7', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"59000.00","dueDate":"2025-01-01"}', '01a2ecf2-ea38-72e4-8933-393e519820e7:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f249-7560-91d4-6d540c4cd614', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'tenant', 'overdue', 'installment', '01a2ecf2-ef36-77cf-ab37-ed8e36e43595', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"60000.00","dueDate":"2025-01-01"}', '01a2ecf2-ef36-77cf-ab37-ed8e36e43595:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f249-7560-91d4-72bccdfa0249', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-dee9-73d7-a6cc-838040c1bbc5', 'tenant', 'overdue', 'installment', '01a2ecf2-deed-75e8-8549-6f37425e2567', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"10000.00","dueDate":"2025-04-01"}', '01a2ecf2-deed-75e8-8549-6f37425e2567:2025-05-27', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f249-7560-91d4-7682092c8a4f', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f180-725f-a96e-2c8383aca60b', 'tenant', 'due_soon', 'installment', '01a2ecf2-f181-7493-b101-75efcf533dcb', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"60000.00","dueDate":"2025-06-03"}', '01a2ecf2-f181-7493-b101-75efcf533dcb:2025-05-31', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f418-703c-a0e9-b15b0548d835', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', 'tenant', 'lease_linked', 'lease', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f428-77df-9310-886601e4802b', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-f427-750f-85b7-6022c5b8dbaa', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f437-7238-9e51-8703db147ca3', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-f430-759e-a235-a727bad904d2', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f45e-7129-8a39-a8e91389ef93', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', 'tenant', 'lease_terminated', 'lease', '01a2ecf2-f416-72ed-8949-eb5fa7a41978', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-05-15"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f4ca-773f-ba60-2b42efcc4c58', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', 'tenant', 'lease_linked', 'lease', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f4f4-73ec-8b67-a33f3d6e67bb', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-f4e8-748d-a362-0d492df4d34c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f50d-7476-b3a9-01600de2a811', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-f50c-722b-89fe-358bd0c480a7', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14000.00","seq":3,"waived":"1000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f5ed-721f-90b6-6e0ec879cc47', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', 'landlord', 'payment_submitted', 'confirmation', '01a2ecf2-f5ed-721f-90b6-6af1210a7042', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f630-71ab-a760-b907be9c5883', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', 'tenant', 'lease_terminated', 'lease', '01a2ecf2-f4c7-7210-abbc-c3392027e1ef', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-05-15"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f671-72b5-b7cb-ca24bc493076', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f661-7639-95c9-54804bb25130', 'tenant', 'lease_linked', 'lease', '01a2ecf2-f661-7639-95c9-54804bb25130', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f6b8-724b-bf43-0dcb06464f2d', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f661-7639-95c9-54804bb25130', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-f6aa-719b-8b8b-e81e67061cc0', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"4000.00","seq":2,"balance":"26000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f705-766c-b42b-59bbd97b0bf8', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-f661-7639-95c9-54804bb25130', 'tenant', 'lease_terminated', 'lease', '01a2ecf2-f661-7639-95c9-54804bb25130', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-03-01"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ecf2-f744-765f-b357-7f2d90c0312d', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', 'tenant', 'payment_recorded', 'confirmation', '01a2ecf2-f743-7026-b4a6-996079a23186', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"100.00","seq":1,"balance":"59900.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00');
INSERT INTO public.offers VALUES
	('01a2ecf2-eeb3-712b-bc51-d36decce8727', '01a2ecf2-ece5-72ae-9e64-bf1b6530a282', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'خالد المطيري', 6000000, 'quarterly', 7, '2099-01-01', 'draft', '70f541d0bc9a7ca9b90a8dce83608c1d983ef8e4', '2025-01-05 09:00:00+00'),
	('01a2ecf2-eed7-739b-a421-624f4a4b5441', '01a2ecf2-ece5-72ae-9e64-bf1b6530a282', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2025-02-01', 'sent', 'bdff5cc2174fe03f5fc57b913af6db61e0bfd28f', '2025-01-05 09:00:00+00'),
	('01a2ecf2-eeef-748a-93de-1992fb75fcc7', '01a2ecf2-ece5-72ae-9e64-bf1b6530a282', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2099-01-01', 'declined', 'bdff5cc2174fe03f5fc57b913af6db61e0bfd28f', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ef16-74c9-b6e3-4f17f959b77c', '01a2ecf2-ece5-72ae-9e64-bf1b6530a282', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2099-01-01', 'accepted', 'bdff5cc2174fe03f5fc57b913af6db61e0bfd28f', '2025-01-05 09:00:00+00');
INSERT INTO public."requestPhotos" VALUES
	('01a2ecf2-f038-754f-b594-23739f3fbdbc', '01a2ecf2-f037-729d-826b-9112e73e35c4', 'fa17f6471522c01537e5e630e6fe1f0b8614b6e3');
INSERT INTO public.requests VALUES
	('01a2ecf2-eab2-7510-9e53-b28b71b919e0', '01a2ecf2-ea1d-7703-a5c5-1c4672dc30c6', '01a2ecf2-ea38-72e4-8933-35909809c284', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-e9c2-767c-93cb-796f064e6c81', 'ac', 'المكيف لا يبرّد أبدًا', 'normal', 'cancelled', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"},{"status":"cancelled","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ebea-71b8-94ab-fdd0b7ec38fd', '01a2ecf2-eb83-7383-b077-b028c03c39d0', '01a2ecf2-eb89-727b-ace1-a2ed764c7a25', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-eb65-721c-b9d1-f63ba9652ff5', 'ac', 'المكيف لا يبرّد أبدًا', 'normal', 'open', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-f037-729d-826b-9112e73e35c4', '01a2ecf2-ef2a-73b5-8e91-20cca8aa19d8', '01a2ecf2-ef35-7528-afa9-069e4f6382a8', '01a2ecf2-dd99-7697-a268-e0981b21a732', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', 'ac', 'المكيف لا يبرّد أبدًا', 'urgent', 'closed', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"},{"status":"in_progress","at":"2025-01-05T09:00:00.000Z"},{"status":"resolved","at":"2025-01-05T09:00:00.000Z"},{"status":"closed","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00');
INSERT INTO public.sessions VALUES
	('01a2ecf2-f296-77fd-9a69-257cd7ca1d28', '01a2ecf2-dd99-7697-a268-e0981b21a732', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ecf2-f2fd-7386-a78d-ffca01381bec', '01a2ecf2-de29-771b-8726-bb0fba6cebc0', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ecf2-f362-7359-beeb-5161264cce2b', '01a2ecf2-e9c2-767c-93cb-796f064e6c81', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ecf2-f3f0-7617-8320-5b32122600ae', '01a2ecf2-eadb-763b-b5da-7d88b9f84a7e', NULL, NULL, '2025-11-28 09:00:00+00');
INSERT INTO public."signInCodes" VALUES
	('43bca0ad0746a543a529c74fe27975b79f9b4706574664e2ee96920248b4cd44', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00'),
	('76c3d46c40adebc1df6db1e74c100dad9b74c08f4210d27af69b7282c9065379', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00'),
	('81827dcddb67dcdac909f3259b362dfe446b3435fb46cb2477b9c330277df00c', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00'),
	('f73d3eec774e6491b3c772e3cca6447899e7b3f1edff5d205e80c5d2a08ea497', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00');
INSERT INTO public.tokens VALUES
	('3f1ea23150ba2b1306e7f44c64f39ad9f5d5703c532e6e1045dd2f00f08f429e', '01a2ecf2-f362-7359-beeb-5161264cce2b', 'access', NULL, '2025-06-01 09:15:00+00'),
	('4a448cb4a645f3bd4739215cdccaa3bacfd5c2889cb50ddf8d44b5733decf7af', '01a2ecf2-f2fd-7386-a78d-ffca01381bec', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('587c97ab7fee1b9e1141205ad2b3e652ae4f6e890ce3a9965f35164ed8684a56', '01a2ecf2-f3f0-7617-8320-5b32122600ae', 'access', NULL, '2025-06-01 09:15:00+00'),
	('69adfc2f540bacc26d101d1f0c9e55a95d3de8e19a69b0056b8ec0c7d4db01a1', '01a2ecf2-f2fd-7386-a78d-ffca01381bec', 'access', NULL, '2025-06-01 09:15:00+00'),
	('6fadf331a7fa746add921b6c11664d6417ea2abddc2c615bde66d7623f2dbfbd', '01a2ecf2-f362-7359-beeb-5161264cce2b', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('771ea3ec9f2de7f2480e87449e0a984b596834e426130f2212459207376b7d50', '01a2ecf2-f3f0-7617-8320-5b32122600ae', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('84cbb26e050bb14c80d3966f8b9c992be70dfa7a63397818f4838ba8f348fbc1', '01a2ecf2-f296-77fd-9a69-257cd7ca1d28', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('96cd28be2fd9115a20e6faca56bf0f0edd0e91ccce49751baf305ba41ee76c11', '01a2ecf2-f296-77fd-9a69-257cd7ca1d28', 'access', NULL, '2025-06-01 09:15:00+00');
INSERT INTO public.units VALUES
	('01a2ecf2-de99-7565-b9b3-39979515d400', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-e629-7650-8ce3-099a045a7776', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-e776-723d-b63b-81d1b94ffae3', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-e8a0-77a9-b1a8-7a4660684141', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-e904-77aa-b8f4-576b2c224fac', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-ea1d-7703-a5c5-1c4672dc30c6', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-eb15-75ef-a873-b2b1cb06b506', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-eb83-7383-b077-b028c03c39d0', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-ec23-7146-b53b-f08897165a6c', '01a2ecf2-ec07-737b-af62-2c9f061827ac', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-ece5-72ae-9e64-bf1b6530a282', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'محل 2', 'عمارة النخيل', 'الرياض', 'shop', 'محل 2 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-ef2a-73b5-8e91-20cca8aa19d8', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-f16b-757e-a8b7-fc33f3159441', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-f405-7230-a553-94b93782ad0d', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-06-01 09:00:00+00', NULL),
	('01a2ecf2-f491-747c-90c0-6dc13b31160c', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-06-01 09:00:00+00', NULL),
	('01a2ecf2-f645-7683-91e9-be7d560c3544', '01a2ecf2-dd99-7697-a268-e0981b21a732', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', 'شقه 4 عماره النخيل الرياض', '2025-06-01 09:00:00+00', NULL);
INSERT INTO public.users VALUES
	('01a2ecf2-dd99-7697-a268-e0981b21a732', '+966568040000', 'عبدالرحمن القحطاني', 'عبدالرحمن القحطاني', NULL, '2025-01-05 09:00:00+00', 'landlord', 'en', NULL, 3, '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-de29-771b-8726-bb0fba6cebc0', '+966584550001', 'أحمد الزهراني', 'احمد الزهراني', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-e9c2-767c-93cb-796f064e6c81', '+966545670003', 'The stranger', 'the stranger', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-eadb-763b-b5da-7d88b9f84a7e', '+966535610004', 'The rightful', 'the rightful', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL),
	('01a2ecf2-eb65-721c-b9d1-f63ba9652ff5', NULL, NULL, NULL, '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ecf2-ec07-737b-af62-2c9f061827ac', NULL, NULL, NULL, NULL, '2025-01-05 09:00:00+00', 'landlord', 'ar', NULL, 3, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00');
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
