SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public."codeSends" (
    id uuid NOT NULL,
    "phoneHash" text NOT NULL,
    "sentAt" timestamp with time zone NOT NULL,
    "toNewNumber" integer DEFAULT 0 NOT NULL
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
    reference text,
    "referenceKey" text,
    "claimedAmount" bigint,
    "claimedPaidOn" date,
    "seenAt" timestamp with time zone,
    "searchText" text,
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
    "createdAt" timestamp with time zone NOT NULL,
    origin text DEFAULT 'manual'::text NOT NULL,
    "namedId" uuid,
    "typedName" text,
    "tenantPhone" text,
    "partyName" text,
    description text,
    "voidReason" text,
    unit text,
    details text,
    "searchText" text DEFAULT ''::text NOT NULL
);
CREATE TABLE public.files (
    id text NOT NULL,
    "uploaderId" uuid NOT NULL,
    source text NOT NULL,
    "contentType" text NOT NULL,
    hash text NOT NULL,
    "looseSince" timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL,
    size integer DEFAULT 0 NOT NULL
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
    label text,
    "periodStart" date,
    "periodEnd" date,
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
    "createdAt" timestamp with time zone NOT NULL,
    "paymentNote" text,
    terms text,
    "renewsLeaseId" uuid,
    "tableVersion" integer DEFAULT 0 NOT NULL,
    "lastSeq" integer DEFAULT 0 NOT NULL,
    "tableEditedAt" timestamp with time zone,
    "oldestUnpaidOn" date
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
    "createdAt" timestamp with time zone NOT NULL,
    "startDate" date,
    deposit bigint DEFAULT 0 NOT NULL,
    terms text,
    "drawnFrom" text
);
CREATE TABLE public.outflows (
    id uuid NOT NULL,
    "landlordId" uuid NOT NULL,
    "leaseId" uuid NOT NULL,
    "toLeaseId" uuid,
    kind text NOT NULL,
    amount bigint NOT NULL,
    "paidOn" date NOT NULL,
    method text,
    note text,
    "documentId" uuid,
    "reversedAt" timestamp with time zone,
    "reverseReason" text,
    "createdAt" timestamp with time zone NOT NULL,
    CONSTRAINT outflows_amount_check CHECK ((amount > 0))
);
CREATE TABLE public."paymentParts" (
    id uuid NOT NULL,
    "confirmationId" uuid NOT NULL,
    "installmentId" uuid NOT NULL,
    "leaseId" uuid NOT NULL,
    amount bigint NOT NULL,
    "dueAmount" bigint NOT NULL,
    waived bigint DEFAULT 0 NOT NULL,
    CONSTRAINT "paymentParts_amount_check" CHECK ((amount >= 0))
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
    "updatedAt" timestamp with time zone NOT NULL,
    "movingUserId" uuid
);
CREATE TABLE public."storeIdentity" (
    id text NOT NULL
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
    "hiddenAt" timestamp with time zone,
    "sortKey" text DEFAULT ''::text NOT NULL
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
    "deletedAt" timestamp with time zone,
    iban text,
    "accountName" text,
    "contactPhone" text,
    "payToNote" text,
    "ibanChangedAt" timestamp with time zone,
    "lastUsedAt" timestamp with time zone,
    "formerPhone" text,
    "warningChangedAt" timestamp with time zone
);
INSERT INTO public."codeSends" VALUES
	('01a2ed54-d244-725f-84b4-656df1d0fb85', '29e7400ef609b4dcf9029abadd51f1927ca5584dcd3c85654e5e53879750090c', '2025-06-01 09:00:00+00', 0),
	('01a2ed54-d24e-777e-b0dc-d541b30de9d7', '0be910407ea25e1693a5d2a893dd906dbe9567aded6eb2d12e2d2f82d7e80bed', '2025-06-01 09:00:00+00', 0),
	('01a2ed54-d259-72ae-9d38-b03ec6ecf845', 'c1329013170186162ba6b1a9a043a8ea26373a5dbf7662890bb5c1853ffc2cfb', '2025-06-01 09:00:00+00', 0),
	('01a2ed54-d262-7116-8d31-ef360504475c', 'eb957f87015a81cd421601e5e0ece7505e3c43a01fce3fb9c11a7c0053821db6', '2025-06-01 09:00:00+00', 0);
INSERT INTO public.comments VALUES
	('01a2ed54-d1f4-7021-afc2-5d63019f5a6a', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '01a2ed54-c484-71bc-b5de-636af23c897b', 'الفني في الطريق', '2025-01-05 09:00:00+00'),
	('01a2ed54-d1fa-7290-b91a-ea3f241920ca', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'It''s fixed;
thanks', '2025-01-05 09:00:00+00');
INSERT INTO public.confirmations VALUES
	('01a2ed54-c9a0-75e9-95e9-8c8355a582ab', '01a2ed54-c54f-72ac-80d1-56629ae48bd4', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '2116c35d039d13f46fa934e5ec22a8fddc60c901', 'fce3ee2ccd0a6839182e375090283013ca2f03f7c0589421b16adbeac79e3f79', 'rejected', 'الإيصال غير واضح', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-c9d6-7189-badb-ab5a939a5335', '01a2ed54-c54f-72ac-80d1-56629ae48bd4', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 1499000, 1500000, 1000, 'waive', '2025-01-01', 'bank_transfer', 'حوالة الراجحي', '2116c35d039d13f46fa934e5ec22a8fddc60c901', 'fce3ee2ccd0a6839182e375090283013ca2f03f7c0589421b16adbeac79e3f79', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, ' حواله الراجحي #'),
	('01a2ed54-ca01-770c-b0fe-ed45e7e43c36', '01a2ed54-c550-701a-b88f-836898f558ce', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 500000, 1500000, 0, 'keep', '2025-01-01', 'cash', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-ca11-772b-a996-508bd25e85fc', '01a2ed54-c550-701a-b88f-836898f558ce', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 900000, 1000000, 100000, 'waive', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'reversed', NULL, 'لم تصل الحوالة', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-ca2f-71be-bb28-956f09e60e55', '01a2ed54-c550-701a-b88f-873cbac5475a', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '2116c35d039d13f46fa934e5ec22a8fddc60c901', 'fce3ee2ccd0a6839182e375090283013ca2f03f7c0589421b16adbeac79e3f79', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-ca48-7608-8b19-66e1e010c385', '01a2ed54-c550-701a-b88f-89ee06e7df55', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 0, 1500000, 1500000, 'waive', '2025-01-01', 'bank_transfer', 'مقابل الترميم', NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, ' مقابل الترميم #'),
	('01a2ed54-ca8b-704b-9aea-3b10c5d4867d', '01a2ed54-ca63-76f9-a9aa-2003beb05603', '01a2ed54-ca62-7479-a5dd-927f801c8fad', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 1000000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'b0b07a7fd59792b48e633017e9f641d72e6ca7a4', '6e55f001efe1f364bc59ae4136d4a293728a45b66eacbba015cc8cd2abdc19a6', 'under_review', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-ca97-74ba-adeb-90f8164a1129', '01a2ed54-ca63-76f9-a9aa-1dd1e3a16fb7', '01a2ed54-ca62-7479-a5dd-927f801c8fad', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 6100000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'b0b07a7fd59792b48e633017e9f641d72e6ca7a4', '6e55f001efe1f364bc59ae4136d4a293728a45b66eacbba015cc8cd2abdc19a6', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cae6-74bd-94b3-51874277adf3', '01a2ed54-cacd-7248-9b8d-5f3d7c7bc3fe', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 3000000, 1500000, 0, NULL, '2025-01-04', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-caf7-7091-9679-1968516473c8', '01a2ed54-cacd-7248-9b8d-6a4274f3f1b6', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 2000000, 1500000, 0, NULL, '2024-12-20', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cb04-75ee-a0ab-4e64cc191296', '01a2ed54-cacd-7248-9b8d-64fb31d8a988', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 2500000, 1000000, 0, NULL, '2024-12-10', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cb33-70af-b26e-925c82fda029', '01a2ed54-cb1e-73aa-be29-add8aaae8910', '01a2ed54-cb1d-70da-b1d6-2437f620b2be', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'history', 1500000, 1500000, 0, NULL, '2024-01-01', 'other', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cb33-70af-b26e-96afd949be0e', '01a2ed54-cb1e-73aa-be29-b0c7af65b955', '01a2ed54-cb1d-70da-b1d6-2437f620b2be', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'history', 1500000, 1500000, 0, NULL, '2024-04-01', 'other', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cb7f-7182-af38-03841010b094', '01a2ed54-cb5b-7175-b951-075ad15ccab4', '01a2ed54-cb5b-7175-b950-f454ca84f45c', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '27b7e947dd65113c679b6879e4362bf3d88c34c3', 'c9188da000429e088cee9076c4c7eb0a6c7610533c92e722354e92559f8b4742', 'rejected', 'الإيصال غير واضح', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cc05-70e9-85f0-4b863757fb07', '01a2ed54-cbed-71dc-80a7-ac42086d005a', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 100000, 6000000, 0, 'keep', '2025-01-01', 'cash', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cc20-777c-9782-28a4a7a20838', '01a2ed54-cbed-71dc-80a7-ac42086d005a', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cbc2-721b-91f8-b84c45c2d636', 'tenant', 50000, 5900000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'cd1ebd82fc75e0e3082b336764e50e942907b36e', '8fb6f014e0585e2c75ba9e6c51c5e4f9e4a8b98c1cbcb76ce66955003e36da50', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-ccd2-773e-996a-2b888b4fce4b', '01a2ed54-ccb7-77d1-ae92-9455afa2baa7', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cc9b-762e-926d-4045cfe171e2', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'f47635debadad34d7a97d08fed9cf2b90ffa7017', 'c7127f439666ce230a4b9a3c63c05dbcf9921137914b394c1af38934939f32ef', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cce3-7758-b222-ec7091a8072a', '01a2ed54-ccb7-77d1-ae92-9b010d25e49e', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cc9b-762e-926d-4045cfe171e2', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'f47635debadad34d7a97d08fed9cf2b90ffa7017', 'c7127f439666ce230a4b9a3c63c05dbcf9921137914b394c1af38934939f32ef', 'under_review', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cd3e-7350-9e2e-98b1645c0195', '01a2ed54-cd1e-75cb-bbae-2bd4d8c8bdfe', '01a2ed54-cd1e-75cb-bbae-274e42540649', '01a2ed54-cd12-739b-a948-f56f2e6b4ec3', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '4aa0218cb6464d0bf123b62abdb1a09fdebd2ac0', 'a60b13b892b4e5495e871add06a6b161f0601169998a8ad3a58f5778d2e0dfa6', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-cd5e-702e-851f-26bd52a0f7ed', '01a2ed54-cd1e-75cb-bbae-2cfa99a1681e', '01a2ed54-cd1e-75cb-bbae-274e42540649', '01a2ed54-cd12-739b-a948-f56f2e6b4ec3', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '4aa0218cb6464d0bf123b62abdb1a09fdebd2ac0', 'a60b13b892b4e5495e871add06a6b161f0601169998a8ad3a58f5778d2e0dfa6', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-d298-745b-b824-c23862381107', '01a2ed54-d27b-763e-95f3-0384747af54f', '01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-d2b8-7049-bb09-453588bfc7f7', '01a2ed54-d27b-763e-95f3-0bf8f891927d', '01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 1500000, 1500000, 0, NULL, '2025-01-03', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-d2f7-7014-aa09-cd0d976a1d65', '01a2ed54-d2df-7598-8d2d-3c3c3ee19040', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 3000000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-d306-776d-9ad3-16c6818c742f', '01a2ed54-d2df-7598-8d2d-47a1726cffd4', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 1400000, 1500000, 100000, 'waive', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-d321-77a6-a07d-06cff6430638', '01a2ed54-d2df-7598-8d2d-484a51f3aeaf', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'b71cb2ed9aa762744ac10187d74491e3a35968ec', 'ac688fabae4dc4ee26373dcd63e351800e33d4661869d5ea8c9f1282fc68b36e', 'under_review', NULL, NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-d367-713a-8ead-c66d4a1f387d', '01a2ed54-d35b-7612-8b14-e2d9b425c298', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 400000, 3000000, 0, 'keep', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed54-d379-70fa-9783-879c905995bf', '01a2ed54-d1a3-7214-99b6-bd153043577e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'landlord', 10000, 6000000, 0, 'keep', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public."documentCounters" VALUES
	('01a2ed54-c484-71bc-b5de-636af23c897b:invoice', 4),
	('01a2ed54-c484-71bc-b5de-636af23c897b:receipt_voucher', 16),
	('01a2ed54-cd12-739b-a948-f56f2e6b4ec3:receipt_voucher', 1);
INSERT INTO public.documents VALUES
	('01a2ed54-c9e8-7158-b4bb-72472880c24a', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c9d6-7189-badb-ab5a939a5335', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'receipt_voucher', 'RV-000001', 1499000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00', 'payment', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'أبو فهد', NULL, NULL, NULL, NULL, '{"id":"01a2ed54-c510-75f4-9acf-889ec702c7ba","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-c53f-73da-98d1-d93bd52c5971","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1499000,"inFull":true}],"waived":1000,"credit":0,"method":"bank_transfer","reference":null,"paidOn":"2025-01-01"}', ' rv 1 14990 ابو فهد احمد الزهراني شقه 4 عماره النخيل #'),
	('01a2ed54-ca03-749e-aaf1-bf807504dd30', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-ca01-770c-b0fe-ed45e7e43c36', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'receipt_voucher', 'RV-000002', 500000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, 'أبو فهد', NULL, NULL, NULL, NULL, '{"id":"01a2ed54-c510-75f4-9acf-889ec702c7ba","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-c53f-73da-98d1-d93bd52c5971","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":500000,"inFull":false}],"waived":0,"credit":0,"method":"cash","paidOn":"2025-01-01"}', ' rv 2 5000 ابو فهد شقه 4 عماره النخيل #'),
	('01a2ed54-ca12-73e8-905a-d6762666b473', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-ca11-772b-a996-508bd25e85fc', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'receipt_voucher', 'RV-000003', 900000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', 'payment', NULL, 'أبو فهد', NULL, NULL, NULL, 'لم تصل الحوالة', '{"id":"01a2ed54-c510-75f4-9acf-889ec702c7ba","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-c53f-73da-98d1-d93bd52c5971","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":900000,"inFull":true}],"waived":100000,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 3 9000 ابو فهد شقه 4 عماره النخيل #'),
	('01a2ed54-cab4-72c8-9d0e-bd10ac69f014', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-ca62-7479-a5dd-927f801c8fad', '01a2ed54-ca97-74ba-adeb-90f8164a1129', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'receipt_voucher', 'RV-000004', 6100000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00', 'payment', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed54-ca57-700a-9be3-f80cffc4e13d","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-ca62-7479-a5dd-927f801c8fad","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1500000,"inFull":true},{"leaseId":"01a2ed54-ca62-7479-a5dd-927f801c8fad","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":500000,"inFull":false},{"leaseId":"01a2ed54-ca62-7479-a5dd-927f801c8fad","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":1500000,"inFull":true},{"leaseId":"01a2ed54-ca62-7479-a5dd-927f801c8fad","seq":4,"periodStart":"2025-10-01","periodEnd":"2025-12-31","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":1100000,"method":"bank_transfer","reference":null,"paidOn":"2025-01-01"}', ' rv 4 61000 احمد الزهراني شقه 4 عماره النخيل #'),
	('01a2ed54-cae8-72b4-abbb-1f44cffe5cee', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-cae6-74bd-94b3-51874277adf3', NULL, 'receipt_voucher', 'RV-000005', 3000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, NULL, '+966553190001', NULL, NULL, NULL, '{"id":"01a2ed54-cac1-7364-8b3d-510301d29496","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-cacc-73c5-b640-a60eb6bc25b0","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1500000,"inFull":true},{"leaseId":"01a2ed54-cacc-73c5-b640-a60eb6bc25b0","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-04"}', ' rv 5 30000 966553190001 553190001 شقه 4 عماره النخيل #966553190001 0553190001'),
	('01a2ed54-caf8-7576-a255-24ed94ecc309', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-caf7-7091-9679-1968516473c8', NULL, 'receipt_voucher', 'RV-000006', 2000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, NULL, '+966553190001', NULL, NULL, NULL, '{"id":"01a2ed54-cac1-7364-8b3d-510301d29496","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-cacc-73c5-b640-a60eb6bc25b0","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":500000,"inFull":false},{"leaseId":"01a2ed54-cacc-73c5-b640-a60eb6bc25b0","seq":4,"periodStart":"2025-10-01","periodEnd":"2025-12-31","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2024-12-20"}', ' rv 6 20000 966553190001 553190001 شقه 4 عماره النخيل #966553190001 0553190001'),
	('01a2ed54-cb08-725f-965b-51d9a7d12520', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-cb04-75ee-a0ab-4e64cc191296', NULL, 'receipt_voucher', 'RV-000007', 2500000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, NULL, '+966553190001', NULL, NULL, NULL, '{"id":"01a2ed54-cac1-7364-8b3d-510301d29496","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-cacc-73c5-b640-a60eb6bc25b0","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":1000000,"method":"bank_transfer","paidOn":"2024-12-10"}', ' rv 7 25000 966553190001 553190001 شقه 4 عماره النخيل #966553190001 0553190001'),
	('01a2ed54-cb3f-75d3-904d-66e2810eeac5', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cb1d-70da-b1d6-2437f620b2be', NULL, NULL, 'invoice', 'INV-000001', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, 'عبد الله بن أحمد', '+966524530002', NULL, NULL, NULL, '{"id":"01a2ed54-cb12-7375-864f-e3824715931b","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', NULL, ' inv 1 250 .5 عبد الله بن احمد 966524530002 524530002 شقه 4 عماره النخيل #966524530002 0524530002'),
	('01a2ed54-cc08-741f-9e88-c7c40e347751', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', '01a2ed54-cc05-70e9-85f0-4b863757fb07', NULL, 'receipt_voucher', 'RV-000008', 100000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, 'نورة', '+966579760003', NULL, NULL, NULL, '{"id":"01a2ed54-cbe2-721b-9b46-d473c2a71379","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-cbec-71ca-ad56-26ed6cb7b40b","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-12-31","label":null,"amount":100000,"inFull":false}],"waived":0,"credit":0,"method":"cash","paidOn":"2025-01-01"}', ' rv 8 1000 نوره 966579760003 579760003 شقه 4 عماره النخيل #966579760003 0579760003'),
	('01a2ed54-cc31-7379-9f0a-e2eba6aabd7e', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', NULL, NULL, 'invoice', 'INV-000002', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, 'نورة', NULL, NULL, NULL, NULL, '{"id":"01a2ed54-cbe2-721b-9b46-d473c2a71379","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', NULL, ' inv 2 250 .5 نوره شقه 4 عماره النخيل #'),
	('01a2ed54-cc82-765a-8954-bd56a3407221', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cc76-72cf-a40c-fe4b3ca8460f', NULL, NULL, 'invoice', 'INV-000003', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, 'سعد', '+966579760003', NULL, NULL, NULL, '{"id":"01a2ed54-cc6e-70be-ba38-833416860498","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', NULL, ' inv 3 250 .5 سعد 966579760003 579760003 شقه 4 عماره النخيل #966579760003 0579760003'),
	('01a2ed54-ccda-7789-afdd-88d87c683018', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', '01a2ed54-ccd2-773e-996a-2b888b4fce4b', '01a2ed54-cc9b-762e-926d-4045cfe171e2', 'receipt_voucher', 'RV-000009', 3000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed54-cca8-7264-80d2-34767c55db8d","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-ccb6-760d-9577-c3f15a0187ce","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-06-30","label":null,"amount":3000000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","reference":null,"paidOn":"2025-01-01"}', ' rv 9 30000 شقه 4 عماره النخيل #'),
	('01a2ed54-cd4f-75f5-82bb-3dac0564064d', '01a2ed54-cd12-739b-a948-f56f2e6b4ec3', '01a2ed54-cd1e-75cb-bbae-274e42540649', '01a2ed54-cd3e-7350-9e2e-98b1645c0195', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'receipt_voucher', 'RV-000001', 3000000, '2025-01-05', NULL, NULL, 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00', 'payment', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed54-cd19-727e-8d26-6eab4226f070","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-cd1e-75cb-bbae-274e42540649","seq":1,"periodStart":"2024-01-01","periodEnd":"2024-06-30","label":null,"amount":3000000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","reference":null,"paidOn":"2025-01-01"}', ' rv 1 30000 احمد الزهراني شقه 4 عماره النخيل #'),
	('01a2ed54-cd90-764e-ac34-5fd8df663e98', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, NULL, NULL, 'payment_voucher', 'س/12', 25050, '2025-01-05', '18ad63f5a32d26ec8df43b3f85619b4d7b0659bd', 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, ' س 12 250 .5 #'),
	('01a2ed54-cd9d-708d-bdf7-fefa2f640b0a', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, NULL, NULL, 'receipt_voucher', 'RV-000010', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, ' rv 10 250 .5 #'),
	('01a2ed54-d209-7328-8c81-21e6bae858f6', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', NULL, '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'invoice', 'INV-000004', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00', 'manual', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed54-d199-755a-9071-50a5001eed97","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', NULL, ' inv 4 250 .5 احمد الزهراني شقه 4 عماره النخيل #'),
	('01a2ed54-d29a-76e9-b226-2eb1006aac20', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-d298-745b-b824-c23862381107', NULL, 'receipt_voucher', 'RV-000011', 1500000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966553190001', NULL, NULL, NULL, '{"id":"01a2ed54-d26c-75fa-99e6-1ea47bb11807","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-d279-76a9-9083-493774371a38","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 11 15000 966553190001 553190001 شقه 4 عماره النخيل #966553190001 0553190001'),
	('01a2ed54-d2b8-7049-bb09-4f6230524f88', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-d2b8-7049-bb09-453588bfc7f7', NULL, 'receipt_voucher', 'RV-000012', 1500000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966553190001', NULL, NULL, NULL, '{"id":"01a2ed54-d26c-75fa-99e6-1ea47bb11807","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-d279-76a9-9083-493774371a38","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-03"}', ' rv 12 15000 966553190001 553190001 شقه 4 عماره النخيل #966553190001 0553190001'),
	('01a2ed54-d2f8-752c-97f9-9cf9fcc25496', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-d2f7-7014-aa09-cd0d976a1d65', NULL, 'receipt_voucher', 'RV-000013', 3000000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966553190001', NULL, NULL, NULL, '{"id":"01a2ed54-d2d7-73dd-af4c-2e1317f0adf3","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-d2df-7598-8d2d-3ae1873de073","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1500000,"inFull":true},{"leaseId":"01a2ed54-d2df-7598-8d2d-3ae1873de073","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 13 30000 966553190001 553190001 شقه 4 عماره النخيل #966553190001 0553190001'),
	('01a2ed54-d307-72ce-a92c-b885ffa0a88a', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-d306-776d-9ad3-16c6818c742f', NULL, 'receipt_voucher', 'RV-000014', 1400000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966553190001', NULL, NULL, NULL, '{"id":"01a2ed54-d2d7-73dd-af4c-2e1317f0adf3","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-d2df-7598-8d2d-3ae1873de073","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":1400000,"inFull":true}],"waived":100000,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 14 14000 966553190001 553190001 شقه 4 عماره النخيل #966553190001 0553190001'),
	('01a2ed54-d368-70fa-a3aa-b4aae65e39f5', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', '01a2ed54-d367-713a-8ead-c66d4a1f387d', NULL, 'receipt_voucher', 'RV-000015', 400000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966553190001', NULL, NULL, NULL, '{"id":"01a2ed54-d350-7096-b218-7e9bff402f02","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-d35b-7612-8b14-d8e6c891aa2c","seq":2,"periodStart":"2025-07-01","periodEnd":"2025-12-31","label":null,"amount":400000,"inFull":false}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 15 4000 966553190001 553190001 شقه 4 عماره النخيل #966553190001 0553190001'),
	('01a2ed54-d37a-75d9-887e-5debb1e489c5', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', '01a2ed54-d379-70fa-9783-879c905995bf', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'receipt_voucher', 'RV-000016', 10000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-06-01 09:00:00+00', 'payment', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed54-d199-755a-9071-50a5001eed97","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed54-d1a2-74d9-a24d-63bb86e81a77","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-12-31","label":null,"amount":10000,"inFull":false}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 16 100 احمد الزهراني شقه 4 عماره النخيل #');
INSERT INTO public.files VALUES
	('18ad63f5a32d26ec8df43b3f85619b4d7b0659bd', '01a2ed54-c484-71bc-b5de-636af23c897b', 'uploaded', 'application/pdf', 'cc467ca45c4f16906a6abc7926b3270f4a1dff3eee07ae0604013f8ff4bcb88f', NULL, '2025-01-05 09:00:00+00', 3411),
	('2116c35d039d13f46fa934e5ec22a8fddc60c901', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'uploaded', 'application/pdf', 'fce3ee2ccd0a6839182e375090283013ca2f03f7c0589421b16adbeac79e3f79', NULL, '2025-01-05 09:00:00+00', 3411),
	('27b7e947dd65113c679b6879e4362bf3d88c34c3', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'uploaded', 'application/pdf', 'c9188da000429e088cee9076c4c7eb0a6c7610533c92e722354e92559f8b4742', NULL, '2025-01-05 09:00:00+00', 3411),
	('4aa0218cb6464d0bf123b62abdb1a09fdebd2ac0', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'uploaded', 'application/pdf', 'a60b13b892b4e5495e871add06a6b161f0601169998a8ad3a58f5778d2e0dfa6', NULL, '2025-01-05 09:00:00+00', 3411),
	('4bba5d35e41c921ba17027dd9573fb9ef7a9ae50', '01a2ed54-c484-71bc-b5de-636af23c897b', 'drawn', 'application/pdf', 'b0131ecf6939d2c1f2a30f9bfd49081a8fafde8a18935db6abebca38baaaa851', NULL, '2025-06-01 09:00:00+00', 38163),
	('4e41c90499458275e23d000c9328fe79419c35df', '01a2ed54-c484-71bc-b5de-636af23c897b', 'drawn', 'application/pdf', '21915f190da02d55b92bed6bdf01f1371f19ff5965269875499d1b3a7ac90d18', '2025-06-01 09:00:00+00', '2025-01-05 09:00:00+00', 44520),
	('517b46669126adca035b4337c0b43014f544012f', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'uploaded', 'image/jpeg', 'ec5fde5f1c79c6e97abe73adf2740d113070d26d822db7c67ceb41342504da63', NULL, '2025-01-05 09:00:00+00', 1106),
	('b0b07a7fd59792b48e633017e9f641d72e6ca7a4', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'uploaded', 'application/pdf', '6e55f001efe1f364bc59ae4136d4a293728a45b66eacbba015cc8cd2abdc19a6', NULL, '2025-01-05 09:00:00+00', 3411),
	('b71cb2ed9aa762744ac10187d74491e3a35968ec', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'uploaded', 'application/pdf', 'ac688fabae4dc4ee26373dcd63e351800e33d4661869d5ea8c9f1282fc68b36e', NULL, '2025-06-01 09:00:00+00', 3411),
	('cd1ebd82fc75e0e3082b336764e50e942907b36e', '01a2ed54-cbc2-721b-91f8-b84c45c2d636', 'uploaded', 'application/pdf', '8fb6f014e0585e2c75ba9e6c51c5e4f9e4a8b98c1cbcb76ce66955003e36da50', NULL, '2025-01-05 09:00:00+00', 3411),
	('f47635debadad34d7a97d08fed9cf2b90ffa7017', '01a2ed54-cc9b-762e-926d-4045cfe171e2', 'uploaded', 'application/pdf', 'c7127f439666ce230a4b9a3c63c05dbcf9921137914b394c1af38934939f32ef', NULL, '2025-01-05 09:00:00+00', 3411);
INSERT INTO public."idempotencyKeys" VALUES
	('6d3adb36e5a5f4ab2d8411f4c7efecc1614b2e39b77d03c370bc2c97b9c9e349', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', '475278a164938439bec716681a4b80033a2a9cc6ff3e31d65f8bcbc56f05a375', '{"id":"01a2ed54-d379-70fa-9783-879c905995bf","installmentId":"01a2ed54-d1a3-7214-99b6-bd153043577e","leaseId":"01a2ed54-d1a2-74d9-a24d-63bb86e81a77","tenantId":null,"source":"landlord","amount":"100.00","claimedAmount":"100.00","dueAmount":"60000.00","waived":"0.00","shortfall":"keep","paidOn":"2025-01-01","claimedPaidOn":"2025-01-01","method":"bank_transfer","reference":null,"note":null,"receiptPath":null,"status":"approved","rejectReason":null,"reverseReason":null,"documentId":"01a2ed54-d37a-75d9-887e-5debb1e489c5","documentNumber":"RV-000016","lines":[{"installmentId":"01a2ed54-d1a3-7214-99b6-bd153043577e","leaseId":"01a2ed54-d1a2-74d9-a24d-63bb86e81a77","seq":1,"label":null,"periodStart":"2025-01-01","periodEnd":"2025-12-31","dueDate":"2025-01-01","unit":{"id":"01a2ed54-d199-755a-9071-50a5001eed97","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"},"amount":"100.00","dueAmount":"60000.00","waived":"0.00","balance":"59900.00","status":"unpaid"}],"seenAt":null,"reviewedAt":"2025-06-01T09:00:00.000Z","createdAt":"2025-06-01T09:00:00.000Z","updatedAt":"2025-06-01T09:00:00.000Z","party":"landlord","unit":{"id":"01a2ed54-d199-755a-9071-50a5001eed97","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"},"landlordName":"عبدالرحمن القحطاني","tenantName":"أحمد الزهراني","tenantPhone":"+966553190001","installment":{"id":"01a2ed54-d1a3-7214-99b6-bd153043577e","seq":1,"label":null,"periodStart":"2025-01-01","periodEnd":"2025-12-31","dueDate":"2025-01-01","amount":"60000.00","balance":"59900.00","status":"unpaid"},"farDate":false,"duplicateOf":[],"allocations":[{"installmentId":"01a2ed54-d1a3-7214-99b6-bd153043577e","leaseId":"01a2ed54-d1a2-74d9-a24d-63bb86e81a77","seq":1,"label":null,"periodStart":"2025-01-01","periodEnd":"2025-12-31","dueDate":"2025-01-01","amount":"100.00","inFull":false,"unit":{"id":"01a2ed54-d199-755a-9071-50a5001eed97","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}}],"credit":"0.00","creditSpent":"0.00","twins":[],"timeline":[{"event":"recorded","at":"2025-06-01T09:00:00.000Z","confirmationId":"01a2ed54-d379-70fa-9783-879c905995bf","amount":"100.00","paidOn":"2025-01-01","claimedAmount":"100.00","claimedPaidOn":"2025-01-01","waived":"0.00","reason":null}],"effects":{"reversal":{"reopens":[{"installmentId":"01a2ed54-d1a3-7214-99b6-bd153043577e","leaseId":"01a2ed54-d1a2-74d9-a24d-63bb86e81a77","seq":1,"label":null,"periodStart":"2025-01-01","periodEnd":"2025-12-31","dueDate":"2025-01-01","amount":"100.00"}],"credit":"0.00","blocked":false,"key":"1mpemu6"}}}', '2025-06-01 09:00:00+00');
INSERT INTO public.installments VALUES
	('01a2ed54-c54f-72ac-80d1-56629ae48bd4', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 1500000, 'paid', 1499000, 1000, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed54-c550-701a-b88f-836898f558ce', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2025-04-01', 1500000, 'unpaid', 500000, 0, 1000000, NULL, NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed54-c550-701a-b88f-873cbac5475a', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', 3, '2025-07-01', 1500000, 'unpaid', 0, 0, 1500000, NULL, NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed54-c550-701a-b88f-89ee06e7df55', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c484-71bc-b5de-636af23c897b', 4, '2025-10-01', 1500000, 'paid', 0, 1500000, 0, '2025-01-01', NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed54-ca63-76f9-a9aa-1dd1e3a16fb7', '01a2ed54-ca62-7479-a5dd-927f801c8fad', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed54-ca63-76f9-a9aa-2003beb05603', '01a2ed54-ca62-7479-a5dd-927f801c8fad', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2025-04-01', 1500000, 'pending_review', 500000, 0, 1000000, NULL, NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed54-ca63-76f9-a9aa-27234c06fc73', '01a2ed54-ca62-7479-a5dd-927f801c8fad', '01a2ed54-c484-71bc-b5de-636af23c897b', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed54-ca63-76f9-a9aa-28add6967bce', '01a2ed54-ca62-7479-a5dd-927f801c8fad', '01a2ed54-c484-71bc-b5de-636af23c897b', 4, '2025-10-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed54-cacd-7248-9b8d-5f3d7c7bc3fe', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-04', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed54-cacd-7248-9b8d-60a548a75351', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-04', NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed54-cacd-7248-9b8d-64fb31d8a988', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-c484-71bc-b5de-636af23c897b', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-10', NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed54-cacd-7248-9b8d-6a4274f3f1b6', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-c484-71bc-b5de-636af23c897b', 4, '2025-10-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-20', NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed54-cb1e-73aa-be29-add8aaae8910', '01a2ed54-cb1d-70da-b1d6-2437f620b2be', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2024-01-01', 1500000, 'paid', 1500000, 0, 0, '2024-01-01', NULL, NULL, '2024-01-01', '2024-03-31'),
	('01a2ed54-cb1e-73aa-be29-b0c7af65b955', '01a2ed54-cb1d-70da-b1d6-2437f620b2be', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2024-04-01', 1500000, 'paid', 1500000, 0, 0, '2024-04-01', NULL, NULL, '2024-04-01', '2024-06-30'),
	('01a2ed54-cb1e-73aa-be29-b56652c6b6f5', '01a2ed54-cb1d-70da-b1d6-2437f620b2be', '01a2ed54-c484-71bc-b5de-636af23c897b', 3, '2024-07-01', 500000, 'unpaid', 0, 0, 500000, NULL, NULL, NULL, '2024-07-01', '2024-07-31'),
	('01a2ed54-cb5b-7175-b950-fa7abe7bcf0c', '01a2ed54-cb5b-7175-b950-f454ca84f45c', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 2500000, 'unpaid', 0, 0, 2500000, NULL, NULL, NULL, '2025-01-01', '2025-06-30'),
	('01a2ed54-cb5b-7175-b950-fcab7955ba1f', '01a2ed54-cb5b-7175-b950-f454ca84f45c', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2025-07-01', 2500000, 'unpaid', 0, 0, 2500000, NULL, NULL, NULL, '2025-07-01', '2025-12-31'),
	('01a2ed54-cb5b-7175-b951-024084dfd361', '01a2ed54-cb5b-7175-b950-f454ca84f45c', '01a2ed54-c484-71bc-b5de-636af23c897b', 3, '2025-07-01', 1500000, 'cancelled', 0, 0, 0, NULL, '2025-01-05 09:00:00+00', NULL, '2025-07-01', '2025-09-30'),
	('01a2ed54-cb5b-7175-b951-075ad15ccab4', '01a2ed54-cb5b-7175-b950-f454ca84f45c', '01a2ed54-c484-71bc-b5de-636af23c897b', 4, '2025-10-01', 1500000, 'cancelled', 0, 0, 0, NULL, '2025-01-05 09:00:00+00', NULL, '2025-10-01', '2025-12-31'),
	('01a2ed54-cbed-71dc-80a7-ac42086d005a', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 6000000, 'unpaid', 100000, 0, 5900000, NULL, NULL, NULL, '2025-01-01', '2025-12-31'),
	('01a2ed54-cc77-758e-a73c-30154e6f4985', '01a2ed54-cc76-72cf-a40c-fe4b3ca8460f', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 6000000, 'unpaid', 0, 0, 6000000, NULL, NULL, NULL, '2025-01-01', '2025-12-31'),
	('01a2ed54-ccb7-77d1-ae92-9455afa2baa7', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 3000000, 'paid', 3000000, 0, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-06-30'),
	('01a2ed54-ccb7-77d1-ae92-9b010d25e49e', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2025-07-01', 3000000, 'pending_review', 0, 0, 3000000, NULL, NULL, NULL, '2025-07-01', '2025-12-31'),
	('01a2ed54-cd1e-75cb-bbae-2bd4d8c8bdfe', '01a2ed54-cd1e-75cb-bbae-274e42540649', '01a2ed54-cd12-739b-a948-f56f2e6b4ec3', 1, '2024-01-01', 3000000, 'paid', 3000000, 0, 0, '2025-01-01', NULL, NULL, '2024-01-01', '2024-06-30'),
	('01a2ed54-cd1e-75cb-bbae-2cfa99a1681e', '01a2ed54-cd1e-75cb-bbae-274e42540649', '01a2ed54-cd12-739b-a948-f56f2e6b4ec3', 2, '2024-07-01', 3000000, 'unpaid', 0, 0, 3000000, NULL, NULL, NULL, '2024-07-01', '2024-12-31'),
	('01a2ed54-d1a3-7214-99b6-bd153043577e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 6000000, 'unpaid', 10000, 0, 5990000, NULL, NULL, NULL, '2025-01-01', '2025-12-31'),
	('01a2ed54-d215-758d-9f50-3644050d1f9c', '01a2ed54-d214-72fe-ac87-364aeafc751e', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-06-03', 6000000, 'unpaid', 0, 0, 6000000, NULL, NULL, NULL, '2025-06-03', '2026-06-02'),
	('01a2ed54-d27b-763e-95f3-0384747af54f', '01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed54-d27b-763e-95f3-070456253b7b', '01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-03', NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed54-d27b-763e-95f3-0bf8f891927d', '01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-c484-71bc-b5de-636af23c897b', 3, '2025-07-01', 1500000, 'cancelled', 0, 0, 0, NULL, NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed54-d27b-763e-95f3-0c1a271faa3f', '01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-c484-71bc-b5de-636af23c897b', 4, '2025-10-01', 1500000, 'cancelled', 0, 0, 0, NULL, NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed54-d2df-7598-8d2d-3c3c3ee19040', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed54-d2df-7598-8d2d-420a9a8eaae4', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed54-d2df-7598-8d2d-47a1726cffd4', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-c484-71bc-b5de-636af23c897b', 3, '2025-07-01', 1500000, 'cancelled', 0, 0, 0, NULL, NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed54-d2df-7598-8d2d-484a51f3aeaf', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-c484-71bc-b5de-636af23c897b', 4, '2025-10-01', 1500000, 'pending_review', 0, 0, 1500000, NULL, NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed54-d35b-7612-8b14-dce608e9a407', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', '01a2ed54-c484-71bc-b5de-636af23c897b', 1, '2025-01-01', 3000000, 'unpaid', 400000, 0, 2600000, NULL, NULL, NULL, '2025-01-01', '2025-06-30'),
	('01a2ed54-d35b-7612-8b14-e2d9b425c298', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', '01a2ed54-c484-71bc-b5de-636af23c897b', 2, '2025-07-01', 3000000, 'cancelled', 0, 0, 0, NULL, NULL, NULL, '2025-07-01', '2025-12-31');
INSERT INTO public."jobRuns" VALUES
	('daily:2025-06-01', '2025-06-01');
INSERT INTO public.kysely_migration VALUES
	('0001-first-tables', '2027-01-06T23:28:10.726Z'),
	('0002-installments-by-date', '2027-01-06T23:28:10.728Z'),
	('0003-issued-documents', '2027-01-06T23:28:10.735Z'),
	('0004-payment-tables', '2027-01-06T23:28:10.749Z'),
	('0005-split-payments', '2027-01-06T23:28:10.775Z'),
	('0006-account-details', '2027-01-06T23:28:10.782Z'),
	('0007-notices', '2027-01-06T23:28:10.783Z'),
	('0008-store-identity', '2027-01-06T23:28:10.788Z'),
	('0009-file-sizes', '2027-01-06T23:28:10.789Z'),
	('0010-oldest-unpaid', '2027-01-06T23:28:10.792Z'),
	('0011-quicker-totals', '2027-01-06T23:28:10.796Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public."leaseDeclines" VALUES
	('01a2ed54-cc8c-708d-b381-637d4d666fda', '01a2ed54-cc76-72cf-a40c-fe4b3ca8460f', '01a2ed54-cbc2-721b-91f8-b84c45c2d636');
INSERT INTO public.leases VALUES
	('01a2ed54-c53f-73da-98d1-d93bd52c5971', '01a2ed54-c510-75f4-9acf-889ec702c7ba', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', 'أبو فهد', ' ابو فهد 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 500000, NULL, NULL, 1999000, 1501000, 2500000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, '2025-04-01'),
	('01a2ed54-ca62-7479-a5dd-927f801c8fad', '01a2ed54-ca57-700a-9be3-f80cffc4e13d', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, NULL, NULL, 6100000, 0, 1000000, 1100000, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, NULL),
	('01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '01a2ed54-cac1-7364-8b3d-510301d29496', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, NULL, NULL, 7500000, 0, 0, 1500000, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, NULL),
	('01a2ed54-cb1d-70da-b1d6-2437f620b2be', '01a2ed54-cb12-7375-864f-e3824715931b', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966524530002', 'عبد الله بن أحمد', ' عبد الله بن احمد 966524530002 524530002 #966524530002 0524530002', NULL, NULL, NULL, '2024-01-01', '2024-07-31', 6000000, 'quarterly', 'prorated', 0, NULL, NULL, 3000000, 0, 500000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 3, NULL, '2024-07-01'),
	('01a2ed54-cb5b-7175-b950-f454ca84f45c', '01a2ed54-cb51-75ec-bc2c-6cc2cbcb5806', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '2025-01-05', '2025-01-01', '2025-12-31', 5000000, 'semiannual', NULL, 0, NULL, NULL, 0, 0, 5000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 2, 4, NULL, '2025-01-01'),
	('01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', '01a2ed54-cbe2-721b-9b46-d473c2a71379', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966520720004', 'نورة', ' نوره 966520720004 520720004 #966520720004 0520720004', '01a2ed54-cc4a-735f-9246-2ea8b96ecd76', NULL, '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, NULL, 100000, 0, 5900000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '2025-01-01'),
	('01a2ed54-cc76-72cf-a40c-fe4b3ca8460f', '01a2ed54-cc6e-70be-ba38-833416860498', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966579760003', 'سعد', ' سعد 966579760003 579760003 #966579760003 0579760003', NULL, NULL, NULL, '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, '2025-01-05 09:00:00+00', 0, 0, 6000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '2025-01-01'),
	('01a2ed54-ccb6-760d-9577-c3f15a0187ce', '01a2ed54-cca8-7264-80d2-34767c55db8d', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, NULL, '  #', NULL, NULL, NULL, '2025-01-01', '2025-12-31', 6000000, 'semiannual', NULL, 0, NULL, NULL, 3000000, 0, 3000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 2, NULL, NULL),
	('01a2ed54-cd1e-75cb-bbae-274e42540649', '01a2ed54-cd19-727e-8d26-6eab4226f070', '01a2ed54-cd12-739b-a948-f56f2e6b4ec3', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '2025-01-05', '2024-01-01', '2024-12-31', 6000000, 'semiannual', NULL, 0, NULL, NULL, 3000000, 0, 3000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 2, NULL, '2024-07-01'),
	('01a2ed54-d1a2-74d9-a24d-63bb86e81a77', '01a2ed54-d199-755a-9071-50a5001eed97', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, NULL, 10000, 0, 5990000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '2025-01-01'),
	('01a2ed54-d214-72fe-ac87-364aeafc751e', '01a2ed54-d20f-77cf-a605-b95e3aa60374', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, '2025-01-05', '2025-06-03', '2026-06-02', 6000000, 'annual', NULL, 0, NULL, NULL, 0, 0, 6000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '2025-06-03'),
	('01a2ed54-d279-76a9-9083-493774371a38', '01a2ed54-d26c-75fa-99e6-1ea47bb11807', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, '2025-05-15', NULL, 3000000, 0, 0, 0, '2025-06-01 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, NULL),
	('01a2ed54-d2df-7598-8d2d-3ae1873de073', '01a2ed54-d2d7-73dd-af4c-2e1317f0adf3', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, '2025-05-15', NULL, 4400000, 0, 1500000, 1400000, '2025-06-01 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, NULL),
	('01a2ed54-d35b-7612-8b14-d8e6c891aa2c', '01a2ed54-d350-7096-b218-7e9bff402f02', '01a2ed54-c484-71bc-b5de-636af23c897b', '+966553190001', NULL, ' 966553190001 553190001 #966553190001 0553190001', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'semiannual', NULL, 0, '2025-03-01', NULL, 400000, 0, 2600000, 0, '2025-06-01 09:00:00+00', NULL, NULL, NULL, 1, 2, NULL, '2025-01-01');
INSERT INTO public.notifications VALUES
	('01a2ed54-c562-75ab-bc53-5cd55bcbba2d', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'tenant', 'lease_linked', 'lease', '01a2ed54-c53f-73da-98d1-d93bd52c5971', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-c9a3-75fc-89b2-e1dab5dc4e2e', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-c9a0-75e9-95e9-8c8355a582ab', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-c9c2-762d-9b7d-65c02c0bebde', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'tenant', 'payment_rejected', 'confirmation', '01a2ed54-c9a0-75e9-95e9-8c8355a582ab', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1,"reason":"الإيصال غير واضح"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-c9d8-762d-9732-f2c765389229', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-c9d6-7189-badb-ab5a939a5335', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14990.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-c9eb-768c-938b-754277c6712c', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'tenant', 'payment_approved', 'confirmation', '01a2ed54-c9d6-7189-badb-ab5a939a5335', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14990.00","seq":1,"waived":"10.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca04-7702-abf0-2083013f8032', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-ca01-770c-b0fe-ed45e7e43c36', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"5000.00","seq":2,"balance":"10000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca14-751f-9d1e-6e801109471e', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-ca11-772b-a996-508bd25e85fc', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"9000.00","seq":2,"waived":"1000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca24-7544-bc5a-53e5726e88a4', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'tenant', 'payment_reversed', 'confirmation', '01a2ed54-ca11-772b-a996-508bd25e85fc', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"9000.00","seq":2,"reopenedInstallments":[{"seqs":[2]}],"reason":"لم تصل الحوالة"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca30-742c-bfdc-a1417eb5e398', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-ca2f-71be-bb28-956f09e60e55', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca3c-7636-80fb-65d93c6a5396', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'landlord', 'payment_withdrawn', 'confirmation', '01a2ed54-ca2f-71be-bb28-956f09e60e55', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca49-769c-87a9-0b39a6a89a4f', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'tenant', 'payment_written_off', 'confirmation', '01a2ed54-ca48-7608-8b19-66e1e010c385', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"0.00","seq":4,"waived":"15000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca65-7296-b4cc-f751b13d824d', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-ca62-7479-a5dd-927f801c8fad', 'tenant', 'lease_linked', 'lease', '01a2ed54-ca62-7479-a5dd-927f801c8fad', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca8c-74e9-8c1d-026d28e1f4fd', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-ca62-7479-a5dd-927f801c8fad', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-ca8b-704b-9aea-3b10c5d4867d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"10000.00","seq":2}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ca98-74ad-92be-7ead08c810dd', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-ca62-7479-a5dd-927f801c8fad', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-ca97-74ba-adeb-90f8164a1129', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"61000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cab4-72c8-9d0e-c065052abc74', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-ca62-7479-a5dd-927f801c8fad', 'tenant', 'payment_approved', 'confirmation', '01a2ed54-ca97-74ba-adeb-90f8164a1129', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"61000.00","seq":1,"coveredInstallments":[{"seqs":[2,3,4]}],"creditAmount":"11000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cad4-715e-8c48-7ee03cc84e6c', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', 'tenant', 'lease_linked', 'lease', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cae9-7468-b342-cc32ed0f6dfc', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-cae6-74bd-94b3-51874277adf3', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1,"coveredInstallments":[{"seqs":[2]}]}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-caf9-70e9-bb69-5dedfd884f62', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-caf7-7091-9679-1968516473c8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"20000.00","seq":4,"coveredInstallments":[{"seqs":[3]}]}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cb09-752f-8076-6cf6825e8aec', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-cb04-75ee-a0ab-4e64cc191296', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"25000.00","seq":3,"creditAmount":"15000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cb5d-737a-ad13-dd61bb046179', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cb5b-7175-b950-f454ca84f45c', 'tenant', 'lease_linked', 'lease', '01a2ed54-cb5b-7175-b950-f454ca84f45c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cb80-7718-8954-b67132b8e5e3', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cb5b-7175-b950-f454ca84f45c', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-cb7f-7182-af38-03841010b094', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cb8a-7314-b1fb-b667762cfa2e', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cb5b-7175-b950-f454ca84f45c', 'tenant', 'payment_rejected', 'confirmation', '01a2ed54-cb7f-7182-af38-03841010b094', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4,"reason":"الإيصال غير واضح"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cb98-723c-b923-c092ab6c8649', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cb5b-7175-b950-f454ca84f45c', 'tenant', 'lease_changed', 'lease', '01a2ed54-cb5b-7175-b950-f454ca84f45c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cc20-777c-9782-31f36b037ebd', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-cc20-777c-9782-28a4a7a20838', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"500.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cc29-774e-8e30-d773398c1800', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', 'landlord', 'request_opened', 'request', '01a2ed54-cc29-774e-8e30-d101d5cc500e', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"normal"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cc67-758d-b7c2-942890b1e511', '01a2ed54-cc4a-735f-9246-2ea8b96ecd76', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', 'tenant', 'lease_linked', 'lease', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cc8c-708d-b381-6414c19b7737', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cc76-72cf-a40c-fe4b3ca8460f', 'landlord', 'lease_declined', 'lease', '01a2ed54-cc76-72cf-a40c-fe4b3ca8460f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ccd2-773e-996a-3227c40b6dab', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-ccd2-773e-996a-2b888b4fce4b', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cce4-7008-abc2-64acac8aad3d', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-cce3-7758-b222-ec7091a8072a', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":2}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ccf0-73e9-a1d3-d06e341e9365', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', 'landlord', 'request_opened', 'request', '01a2ed54-ccef-73c1-8684-392a8f1d84b8', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"normal"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cd1f-731d-ad0c-cf91d1122624', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cd1e-75cb-bbae-274e42540649', 'tenant', 'lease_linked', 'lease', '01a2ed54-cd1e-75cb-bbae-274e42540649', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2024-01-01","endDate":"2024-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cd4f-75f5-82bb-42ec986d93e0', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cd1e-75cb-bbae-274e42540649', 'tenant', 'payment_approved', 'confirmation', '01a2ed54-cd3e-7350-9e2e-98b1645c0195', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cd66-7043-9ee8-7d1f185cd660', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cd1e-75cb-bbae-274e42540649', 'tenant', 'landlord_left', 'lease', '01a2ed54-cd1e-75cb-bbae-274e42540649', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-cd6a-77a9-aa7e-9f2e35e65abe', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cd1e-75cb-bbae-274e42540649', 'tenant', 'payment_dropped', 'confirmation', '01a2ed54-cd5e-702e-851f-26bd52a0f7ed', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":2}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d1a5-7609-8d1e-a085710edde1', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'tenant', 'lease_linked', 'lease', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d1e9-711a-b2be-d6bdf757441d', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'landlord', 'request_opened', 'request', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d1f0-7217-ab56-347940fe1b87', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'tenant', 'request_moved', 'request', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","requestStatus":"in_progress"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d1f4-7021-afc2-625905f04cfd', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'tenant', 'request_commented', 'request', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","commentId":"01a2ed54-d1f4-7021-afc2-5d63019f5a6a"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d1fa-7290-b91a-efe2dc6f25d2', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'landlord', 'request_commented', 'request', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","commentId":"01a2ed54-d1fa-7290-b91a-ea3f241920ca"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d1fe-75f6-bfd6-330398759c35', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'tenant', 'request_moved', 'request', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","requestStatus":"resolved"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d206-77cc-aa99-ce2f2c07c6d2', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'landlord', 'request_moved', 'request', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","requestStatus":"closed"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d20a-7484-a702-b44877deffe3', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'tenant', 'invoice_issued', 'document', '01a2ed54-d209-7328-8c81-21e6bae858f6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"250.50","numberText":"INV-000004"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d216-7788-b196-089d583d9551', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d214-72fe-ac87-364aeafc751e', 'tenant', 'lease_linked', 'lease', '01a2ed54-d214-72fe-ac87-364aeafc751e', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-06-03","endDate":"2026-06-02"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d22c-74f1-bc1d-c9f02a5c268f', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 'tenant', 'overdue', 'installment', '01a2ed54-c550-701a-b88f-836898f558ce', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"10000.00","dueDate":"2025-04-01","count":1}', '01a2ed54-c550-701a-b88f-836898f558ce:2025-05-27', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d22c-74f1-bc1d-cf8c17b41c97', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-cb5b-7175-b950-f454ca84f45c', 'tenant', 'overdue', 'installment', '01a2ed54-cb5b-7175-b950-fa7abe7bcf0c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"25000.00","dueDate":"2025-01-01","count":1}', '01a2ed54-cb5b-7175-b950-fa7abe7bcf0c:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d22c-74f1-bc1d-d00a595db554', '01a2ed54-cc4a-735f-9246-2ea8b96ecd76', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', 'tenant', 'overdue', 'installment', '01a2ed54-cbed-71dc-80a7-ac42086d005a', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"59000.00","dueDate":"2025-01-01","count":1}', '01a2ed54-cbed-71dc-80a7-ac42086d005a:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d22c-74f1-bc1d-d6f0f3ecc210', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'tenant', 'overdue', 'installment', '01a2ed54-d1a3-7214-99b6-bd153043577e', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"60000.00","dueDate":"2025-01-01","count":1}', '01a2ed54-d1a3-7214-99b6-bd153043577e:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d22c-74f1-bc1d-d8dc11bf3e64', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d214-72fe-ac87-364aeafc751e', 'tenant', 'due_soon', 'installment', '01a2ed54-d215-758d-9f50-3644050d1f9c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"60000.00","dueDate":"2025-06-03"}', '01a2ed54-d215-758d-9f50-3644050d1f9c:2025-05-31', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d27d-72e3-b9d6-4142260b670f', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d279-76a9-9083-493774371a38', 'tenant', 'lease_linked', 'lease', '01a2ed54-d279-76a9-9083-493774371a38', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d2a7-769c-8585-ca211e6311fe', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d279-76a9-9083-493774371a38', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-d298-745b-b824-c23862381107', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d2b9-719f-8d04-b03e8505c19f', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d279-76a9-9083-493774371a38', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-d2b8-7049-bb09-453588bfc7f7', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d2c5-759d-8bd7-7f6dbcf70b05', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d279-76a9-9083-493774371a38', 'tenant', 'lease_terminated', 'lease', '01a2ed54-d279-76a9-9083-493774371a38', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-05-15","coveredInstallments":[{"seqs":[2]}]}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d2e1-7540-b3f8-5828da6a257a', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d2df-7598-8d2d-3ae1873de073', 'tenant', 'lease_linked', 'lease', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d2f8-752c-97f9-a2616b0d9101', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d2df-7598-8d2d-3ae1873de073', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-d2f7-7014-aa09-cd0d976a1d65', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1,"coveredInstallments":[{"seqs":[2]}]}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d307-72ce-a92c-bfec78722651', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d2df-7598-8d2d-3ae1873de073', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-d306-776d-9ad3-16c6818c742f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14000.00","seq":3,"waived":"1000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d327-736f-b7d9-6e4865185725', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-d2df-7598-8d2d-3ae1873de073', 'landlord', 'payment_submitted', 'confirmation', '01a2ed54-d321-77a6-a07d-06cff6430638', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d345-7704-b847-448e92a2100b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d2df-7598-8d2d-3ae1873de073', 'tenant', 'lease_terminated', 'lease', '01a2ed54-d2df-7598-8d2d-3ae1873de073', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-05-15","creditAmount":"14000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d35d-75cf-be78-843e76f4caba', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', 'tenant', 'lease_linked', 'lease', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d369-760a-8b26-252d5f56fec5', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-d367-713a-8ead-c66d4a1f387d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"4000.00","seq":2,"balance":"26000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d372-72c0-9da8-0c2ec309affe', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', 'tenant', 'lease_terminated', 'lease', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-03-01","coveredInstallments":[{"seqs":[1]}]}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed54-d37b-76fd-8323-35dda73147eb', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 'tenant', 'payment_recorded', 'confirmation', '01a2ed54-d379-70fa-9783-879c905995bf', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"100.00","seq":1,"balance":"59900.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00');
INSERT INTO public.offers VALUES
	('01a2ed54-d15d-71cf-a489-16c441805617', '01a2ed54-cda9-77ea-8868-835f037771e1', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'خالد المطيري', 6000000, 'quarterly', 7, '2099-01-01', 'draft', '4bba5d35e41c921ba17027dd9573fb9ef7a9ae50', '2025-01-05 09:00:00+00', NULL, 0, NULL, '15630f8ce222b264f3222223a7565de1828bde3ea03cf322b442f5753139c07d'),
	('01a2ed54-d168-718c-a031-a6e0f0d13f4d', '01a2ed54-cda9-77ea-8868-835f037771e1', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2025-02-01', 'sent', '18ad63f5a32d26ec8df43b3f85619b4d7b0659bd', '2025-01-05 09:00:00+00', NULL, 0, NULL, NULL),
	('01a2ed54-d171-7698-9918-29cdd88d53a2', '01a2ed54-cda9-77ea-8868-835f037771e1', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2099-01-01', 'declined', '18ad63f5a32d26ec8df43b3f85619b4d7b0659bd', '2025-01-05 09:00:00+00', NULL, 0, NULL, NULL),
	('01a2ed54-d18e-72ac-aa2d-a4b6e52b510f', '01a2ed54-cda9-77ea-8868-835f037771e1', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2099-01-01', 'accepted', '18ad63f5a32d26ec8df43b3f85619b4d7b0659bd', '2025-01-05 09:00:00+00', NULL, 0, NULL, NULL);
INSERT INTO public."paymentParts" VALUES
	('01a2ed54-c9a1-72de-9a73-47f7ebf5eaca', '01a2ed54-c9a0-75e9-95e9-8c8355a582ab', '01a2ed54-c54f-72ac-80d1-56629ae48bd4', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 1500000, 1500000, 0),
	('01a2ed54-c9d7-7509-969f-ecb365d41f2d', '01a2ed54-c9d6-7189-badb-ab5a939a5335', '01a2ed54-c54f-72ac-80d1-56629ae48bd4', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 1499000, 1500000, 1000),
	('01a2ed54-ca03-749e-aaf1-b9c3e9507f4e', '01a2ed54-ca01-770c-b0fe-ed45e7e43c36', '01a2ed54-c550-701a-b88f-836898f558ce', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 500000, 1500000, 0),
	('01a2ed54-ca12-73e8-905a-d23ac174b950', '01a2ed54-ca11-772b-a996-508bd25e85fc', '01a2ed54-c550-701a-b88f-836898f558ce', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 900000, 1000000, 100000),
	('01a2ed54-ca2f-71be-bb28-98afa0c36ea7', '01a2ed54-ca2f-71be-bb28-956f09e60e55', '01a2ed54-c550-701a-b88f-873cbac5475a', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 1500000, 1500000, 0),
	('01a2ed54-ca49-769c-87a9-071b2ad72b9a', '01a2ed54-ca48-7608-8b19-66e1e010c385', '01a2ed54-c550-701a-b88f-89ee06e7df55', '01a2ed54-c53f-73da-98d1-d93bd52c5971', 0, 1500000, 1500000),
	('01a2ed54-ca8b-704b-9aea-3e8f72b2dfb1', '01a2ed54-ca8b-704b-9aea-3b10c5d4867d', '01a2ed54-ca63-76f9-a9aa-2003beb05603', '01a2ed54-ca62-7479-a5dd-927f801c8fad', 1000000, 1500000, 0),
	('01a2ed54-ca98-74ad-92be-78239eb0c51c', '01a2ed54-ca97-74ba-adeb-90f8164a1129', '01a2ed54-ca63-76f9-a9aa-1dd1e3a16fb7', '01a2ed54-ca62-7479-a5dd-927f801c8fad', 6100000, 1500000, 0),
	('01a2ed54-cae7-706b-b5e6-2165980c7a4b', '01a2ed54-cae6-74bd-94b3-51874277adf3', '01a2ed54-cacd-7248-9b8d-5f3d7c7bc3fe', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', 3000000, 1500000, 0),
	('01a2ed54-caf8-7576-a255-223d5fdea1c2', '01a2ed54-caf7-7091-9679-1968516473c8', '01a2ed54-cacd-7248-9b8d-6a4274f3f1b6', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', 2000000, 1500000, 0),
	('01a2ed54-cb06-72cb-801f-6891d5c14047', '01a2ed54-cb04-75ee-a0ab-4e64cc191296', '01a2ed54-cacd-7248-9b8d-64fb31d8a988', '01a2ed54-cacc-73c5-b640-a60eb6bc25b0', 2500000, 1000000, 0),
	('01a2ed54-cb34-77f9-8d0d-22025fbcbfe1', '01a2ed54-cb33-70af-b26e-925c82fda029', '01a2ed54-cb1e-73aa-be29-add8aaae8910', '01a2ed54-cb1d-70da-b1d6-2437f620b2be', 1500000, 1500000, 0),
	('01a2ed54-cb34-77f9-8d0d-268a0db6278d', '01a2ed54-cb33-70af-b26e-96afd949be0e', '01a2ed54-cb1e-73aa-be29-b0c7af65b955', '01a2ed54-cb1d-70da-b1d6-2437f620b2be', 1500000, 1500000, 0),
	('01a2ed54-cb7f-7182-af38-04c477f975ac', '01a2ed54-cb7f-7182-af38-03841010b094', '01a2ed54-cb5b-7175-b951-075ad15ccab4', '01a2ed54-cb5b-7175-b950-f454ca84f45c', 1500000, 1500000, 0),
	('01a2ed54-cc08-741f-9e88-c09e78d34199', '01a2ed54-cc05-70e9-85f0-4b863757fb07', '01a2ed54-cbed-71dc-80a7-ac42086d005a', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', 100000, 6000000, 0),
	('01a2ed54-cc20-777c-9782-2d2589b31e0d', '01a2ed54-cc20-777c-9782-28a4a7a20838', '01a2ed54-cbed-71dc-80a7-ac42086d005a', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', 50000, 5900000, 0),
	('01a2ed54-ccd2-773e-996a-2dd8e9d0932c', '01a2ed54-ccd2-773e-996a-2b888b4fce4b', '01a2ed54-ccb7-77d1-ae92-9455afa2baa7', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', 3000000, 3000000, 0),
	('01a2ed54-cce4-7008-abc2-6266820325f2', '01a2ed54-cce3-7758-b222-ec7091a8072a', '01a2ed54-ccb7-77d1-ae92-9b010d25e49e', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', 3000000, 3000000, 0),
	('01a2ed54-cd3e-7350-9e2e-9e9d115df9a8', '01a2ed54-cd3e-7350-9e2e-98b1645c0195', '01a2ed54-cd1e-75cb-bbae-2bd4d8c8bdfe', '01a2ed54-cd1e-75cb-bbae-274e42540649', 3000000, 3000000, 0),
	('01a2ed54-cd5e-702e-851f-2a1241d3956d', '01a2ed54-cd5e-702e-851f-26bd52a0f7ed', '01a2ed54-cd1e-75cb-bbae-2cfa99a1681e', '01a2ed54-cd1e-75cb-bbae-274e42540649', 3000000, 3000000, 0),
	('01a2ed54-d299-749d-8bb0-1e35292d6ec1', '01a2ed54-d298-745b-b824-c23862381107', '01a2ed54-d27b-763e-95f3-0384747af54f', '01a2ed54-d279-76a9-9083-493774371a38', 1500000, 1500000, 0),
	('01a2ed54-d2b8-7049-bb09-4b7f0b81c06a', '01a2ed54-d2b8-7049-bb09-453588bfc7f7', '01a2ed54-d27b-763e-95f3-0bf8f891927d', '01a2ed54-d279-76a9-9083-493774371a38', 1500000, 1500000, 0),
	('01a2ed54-d2f8-752c-97f9-9917995b5ce8', '01a2ed54-d2f7-7014-aa09-cd0d976a1d65', '01a2ed54-d2df-7598-8d2d-3c3c3ee19040', '01a2ed54-d2df-7598-8d2d-3ae1873de073', 3000000, 1500000, 0),
	('01a2ed54-d306-776d-9ad3-1b0e49f85683', '01a2ed54-d306-776d-9ad3-16c6818c742f', '01a2ed54-d2df-7598-8d2d-47a1726cffd4', '01a2ed54-d2df-7598-8d2d-3ae1873de073', 1400000, 1500000, 100000),
	('01a2ed54-d321-77a6-a07d-080c5702d342', '01a2ed54-d321-77a6-a07d-06cff6430638', '01a2ed54-d2df-7598-8d2d-484a51f3aeaf', '01a2ed54-d2df-7598-8d2d-3ae1873de073', 1500000, 1500000, 0),
	('01a2ed54-d368-70fa-a3aa-b02419dc2a71', '01a2ed54-d367-713a-8ead-c66d4a1f387d', '01a2ed54-d35b-7612-8b14-e2d9b425c298', '01a2ed54-d35b-7612-8b14-d8e6c891aa2c', 400000, 3000000, 0),
	('01a2ed54-d37a-75d9-887e-589771e3484c', '01a2ed54-d379-70fa-9783-879c905995bf', '01a2ed54-d1a3-7214-99b6-bd153043577e', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', 10000, 6000000, 0);
INSERT INTO public."requestPhotos" VALUES
	('01a2ed54-d1e9-711a-b2be-d0a57f5312fe', '01a2ed54-d1e9-711a-b2be-ce049a80194f', '517b46669126adca035b4337c0b43014f544012f');
INSERT INTO public.requests VALUES
	('01a2ed54-cc29-774e-8e30-d101d5cc500e', '01a2ed54-cbe2-721b-9b46-d473c2a71379', '01a2ed54-cbec-71ca-ad56-26ed6cb7b40b', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cbc2-721b-91f8-b84c45c2d636', 'ac', 'المكيف لا يبرّد أبدًا', 'normal', 'cancelled', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"},{"status":"cancelled","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-ccef-73c1-8684-392a8f1d84b8', '01a2ed54-cca8-7264-80d2-34767c55db8d', '01a2ed54-ccb6-760d-9577-c3f15a0187ce', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-cc9b-762e-926d-4045cfe171e2', 'ac', 'المكيف لا يبرّد أبدًا', 'normal', 'open', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed54-d1e9-711a-b2be-ce049a80194f', '01a2ed54-d199-755a-9071-50a5001eed97', '01a2ed54-d1a2-74d9-a24d-63bb86e81a77', '01a2ed54-c484-71bc-b5de-636af23c897b', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', 'ac', 'المكيف لا يبرّد أبدًا', 'urgent', 'closed', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"},{"status":"in_progress","at":"2025-01-05T09:00:00.000Z"},{"status":"resolved","at":"2025-01-05T09:00:00.000Z"},{"status":"closed","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00');
INSERT INTO public.sessions VALUES
	('01a2ed54-d249-703b-aba8-4ac9edfc9b6b', '01a2ed54-c484-71bc-b5de-636af23c897b', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ed54-d252-7514-9a30-a496dcb46efe', '01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ed54-d25d-70af-a32f-27f831f3d5e5', '01a2ed54-cbc2-721b-91f8-b84c45c2d636', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ed54-d267-72cd-b970-143ce07d3383', '01a2ed54-cc4a-735f-9246-2ea8b96ecd76', NULL, NULL, '2025-11-28 09:00:00+00');
INSERT INTO public."signInCodes" VALUES
	('0be910407ea25e1693a5d2a893dd906dbe9567aded6eb2d12e2d2f82d7e80bed', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00', NULL),
	('29e7400ef609b4dcf9029abadd51f1927ca5584dcd3c85654e5e53879750090c', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00', NULL),
	('c1329013170186162ba6b1a9a043a8ea26373a5dbf7662890bb5c1853ffc2cfb', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00', NULL),
	('eb957f87015a81cd421601e5e0ece7505e3c43a01fce3fb9c11a7c0053821db6', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00', NULL);
INSERT INTO public."storeIdentity" VALUES
	('7541a92b-96f4-4ae9-aab5-18fa99e471a9');
INSERT INTO public.tokens VALUES
	('1c6123e006d7e495fca6218b03b3bbf817bc5112bbbb32d551767a29fbe39f19', '01a2ed54-d252-7514-9a30-a496dcb46efe', 'access', NULL, '2025-06-01 09:15:00+00'),
	('31b4a547751d44e5a0fedea737c8331f96cf4267ad60fa78f74d1ebadbf43d8e', '01a2ed54-d25d-70af-a32f-27f831f3d5e5', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('4465603362c3eebef58bbd2054683f5af24be9a5620c9aabaf6de6288d6cf128', '01a2ed54-d25d-70af-a32f-27f831f3d5e5', 'access', NULL, '2025-06-01 09:15:00+00'),
	('84d60e8ef68944318514c3985ebfe2b9259bb632012c11bf5ffb4fb88726f780', '01a2ed54-d249-703b-aba8-4ac9edfc9b6b', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('bc4982e5f3e021d5d9c5c1850296765670069f0e2f516d4011155574ba574398', '01a2ed54-d252-7514-9a30-a496dcb46efe', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('e275b0df5911888e96b47533ecf9100b07cf4f80d8b842d4c22661e6c703f8d7', '01a2ed54-d267-72cd-b970-143ce07d3383', 'access', NULL, '2025-06-01 09:15:00+00'),
	('e39a4b38a50bf5498c3e1b4020c8c4f1221325f80998992a2e21e0eda8a21d27', '01a2ed54-d249-703b-aba8-4ac9edfc9b6b', 'access', NULL, '2025-06-01 09:15:00+00'),
	('fca85c945eaba56f64657428a8591cffa130cb602cc1fdfeca3c99af2c150b5d', '01a2ed54-d267-72cd-b970-143ce07d3383', 'refresh', NULL, '2025-07-01 09:00:00+00');
INSERT INTO public.units VALUES
	('01a2ed54-c510-75f4-9acf-889ec702c7ba', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-ca57-700a-9be3-f80cffc4e13d', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-cac1-7364-8b3d-510301d29496', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-cb12-7375-864f-e3824715931b', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-cb51-75ec-bc2c-6cc2cbcb5806', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-cbe2-721b-9b46-d473c2a71379', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-cc6e-70be-ba38-833416860498', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-cca8-7264-80d2-34767c55db8d', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-cd19-727e-8d26-6eab4226f070', '01a2ed54-cd12-739b-a948-f56f2e6b4ec3', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-cda9-77ea-8868-835f037771e1', '01a2ed54-c484-71bc-b5de-636af23c897b', 'محل 2', 'عمارة النخيل', 'الرياض', 'shop', ' محل 2 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000645062d06440020003000310032'),
	('01a2ed54-d199-755a-9071-50a5001eed97', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-d20f-77cf-a605-b95e3aa60374', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-d26c-75fa-99e6-1ea47bb11807', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-06-01 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-d2d7-73dd-af4c-2e1317f0adf3', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-06-01 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed54-d350-7096-b218-7e9bff402f02', '01a2ed54-c484-71bc-b5de-636af23c897b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-06-01 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034');
INSERT INTO public.users VALUES
	('01a2ed54-c484-71bc-b5de-636af23c897b', '+966533170000', 'عبدالرحمن القحطاني', ' عبدالرحمن القحطاني #', NULL, '2025-01-05 09:00:00+00', 'landlord', 'en', NULL, 3, '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '2025-06-01 09:00:00+00', NULL, NULL),
	('01a2ed54-c4e8-77a2-bcf6-83a662e77e2e', '+966553190001', 'أحمد الزهراني', ' احمد الزهراني #', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '2025-06-01 09:00:00+00', NULL, NULL),
	('01a2ed54-cbc2-721b-91f8-b84c45c2d636', '+966579760003', 'The stranger', ' the stranger #', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '2025-06-01 09:00:00+00', NULL, NULL),
	('01a2ed54-cc4a-735f-9246-2ea8b96ecd76', '+966520720004', 'The rightful', ' the rightful #', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '2025-06-01 09:00:00+00', NULL, NULL),
	('01a2ed54-cc9b-762e-926d-4045cfe171e2', NULL, NULL, NULL, '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, '2025-01-05 09:00:00+00', NULL, NULL),
	('01a2ed54-cd12-739b-a948-f56f2e6b4ec3', NULL, NULL, NULL, NULL, '2025-01-05 09:00:00+00', 'landlord', 'ar', NULL, 3, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, '2025-01-05 09:00:00+00', NULL, NULL);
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
ALTER TABLE ONLY public.outflows
    ADD CONSTRAINT outflows_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."paymentParts"
    ADD CONSTRAINT "paymentParts_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."requestPhotos"
    ADD CONSTRAINT "requestPhotos_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."signInCodes"
    ADD CONSTRAINT "signInCodes_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."storeIdentity"
    ADD CONSTRAINT "storeIdentity_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.units
    ADD CONSTRAINT units_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX "codeSends_phoneHash_sentAt" ON public."codeSends" USING btree ("phoneHash", "sentAt");
CREATE INDEX "codeSends_sentAt" ON public."codeSends" USING btree ("sentAt") WHERE ("toNewNumber" = 1);
CREATE INDEX "comments_requestId_id" ON public.comments USING btree ("requestId", id);
CREATE UNIQUE INDEX "confirmations_installmentId" ON public.confirmations USING btree ("installmentId") WHERE ((status = 'under_review'::text) IS TRUE);
CREATE INDEX "confirmations_installmentId_id" ON public.confirmations USING btree ("installmentId", id);
CREATE INDEX "confirmations_landlordId_amount" ON public.confirmations USING btree ("landlordId", amount);
CREATE INDEX "confirmations_landlordId_id" ON public.confirmations USING btree ("landlordId", id);
CREATE INDEX "confirmations_landlordId_paidOn_id" ON public.confirmations USING btree ("landlordId", "paidOn", id);
CREATE INDEX "confirmations_landlordId_receiptHash" ON public.confirmations USING btree ("landlordId", "receiptHash") WHERE ("receiptHash" IS NOT NULL);
CREATE INDEX "confirmations_landlordId_referenceKey" ON public.confirmations USING btree ("landlordId", "referenceKey") WHERE ("referenceKey" IS NOT NULL);
CREATE INDEX "confirmations_landlordId_searchText" ON public.confirmations USING btree ("landlordId", "searchText") WHERE ("searchText" IS NOT NULL);
CREATE INDEX "confirmations_landlordId_status_id" ON public.confirmations USING btree ("landlordId", status, id);
CREATE INDEX "confirmations_landlordId_status_paidOn_id_amount" ON public.confirmations USING btree ("landlordId", status, "paidOn", id, amount);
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
CREATE INDEX "installments_landlordId_status_dueDate_balance" ON public.installments USING btree ("landlordId", status, "dueDate", balance);
CREATE INDEX "installments_landlordId_status_dueDate_id_balance" ON public.installments USING btree ("landlordId", status, "dueDate", id, balance);
CREATE UNIQUE INDEX "installments_leaseId_seq" ON public.installments USING btree ("leaseId", seq);
CREATE INDEX "installments_leaseId_status_dueDate_balance" ON public.installments USING btree ("leaseId", status, "dueDate", balance);
CREATE INDEX "leaseDeclines_leaseId" ON public."leaseDeclines" USING btree ("leaseId");
CREATE INDEX "leases_landlordId_endDate" ON public.leases USING btree ("landlordId", "endDate", "terminatedOn", "startDate", id);
CREATE INDEX "leases_landlordId_oldestUnpaidOn_id" ON public.leases USING btree ("landlordId", "oldestUnpaidOn", id) WHERE ("oldestUnpaidOn" IS NOT NULL);
CREATE INDEX "leases_landlordId_startDate_id" ON public.leases USING btree ("landlordId", "startDate", id);
CREATE INDEX "leases_renewsLeaseId" ON public.leases USING btree ("renewsLeaseId") WHERE ("renewsLeaseId" IS NOT NULL);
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
CREATE INDEX "outflows_documentId" ON public.outflows USING btree ("documentId");
CREATE INDEX "outflows_landlordId_paidOn_id" ON public.outflows USING btree ("landlordId", "paidOn", id);
CREATE INDEX "outflows_leaseId" ON public.outflows USING btree ("leaseId");
CREATE INDEX "outflows_toLeaseId" ON public.outflows USING btree ("toLeaseId");
CREATE INDEX "paymentParts_confirmationId" ON public."paymentParts" USING btree ("confirmationId");
CREATE UNIQUE INDEX "paymentParts_installmentId_confirmationId" ON public."paymentParts" USING btree ("installmentId", "confirmationId");
CREATE INDEX "paymentParts_leaseId" ON public."paymentParts" USING btree ("leaseId");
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
CREATE INDEX "units_landlordId_sortKey_id" ON public.units USING btree ("landlordId", "sortKey", id);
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
ALTER TABLE ONLY public.outflows
    ADD CONSTRAINT "outflows_documentId_fkey" FOREIGN KEY ("documentId") REFERENCES public.documents(id);
ALTER TABLE ONLY public.outflows
    ADD CONSTRAINT "outflows_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id);
ALTER TABLE ONLY public.outflows
    ADD CONSTRAINT "outflows_toLeaseId_fkey" FOREIGN KEY ("toLeaseId") REFERENCES public.leases(id);
ALTER TABLE ONLY public."paymentParts"
    ADD CONSTRAINT "paymentParts_confirmationId_fkey" FOREIGN KEY ("confirmationId") REFERENCES public.confirmations(id);
ALTER TABLE ONLY public."paymentParts"
    ADD CONSTRAINT "paymentParts_installmentId_fkey" FOREIGN KEY ("installmentId") REFERENCES public.installments(id);
ALTER TABLE ONLY public."paymentParts"
    ADD CONSTRAINT "paymentParts_leaseId_fkey" FOREIGN KEY ("leaseId") REFERENCES public.leases(id);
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
