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
	('01a2ed29-11f8-75be-be6f-f83b665e2046', 'bf0e91343c4620cdda901683d69f34ce9df1e2360cf36877233ee204e5a6e854', '2025-06-01 09:00:00+00', 0),
	('01a2ed29-1202-712a-8666-fa1687d24e6b', '8f2811c6f294e693d1f1af3fe134dc812e6714cf3a2cf17889c3f49775fe61d2', '2025-06-01 09:00:00+00', 0),
	('01a2ed29-120b-72e6-a0a5-858094b7f6d4', '57355bd0d86cf59b1702c95ba74ef6f9d49808084fa406086661d2927baf86fc', '2025-06-01 09:00:00+00', 0),
	('01a2ed29-1215-7774-bb0b-c51a73b337fb', '5225428c30454ff2aa9a6b476a8e34b4417e99d95c677dc7626c041d8e3b5f4a', '2025-06-01 09:00:00+00', 0);
INSERT INTO public.comments VALUES
	('01a2ed29-11b2-7771-93af-8031e1529378', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '01a2ed29-0667-7699-a042-32e4def5611b', 'الفني في الطريق', '2025-01-05 09:00:00+00'),
	('01a2ed29-11b7-762f-9bc0-843b5175cc84', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'It''s fixed;
thanks', '2025-01-05 09:00:00+00');
INSERT INTO public.confirmations VALUES
	('01a2ed29-0b22-71dc-b5b6-dcda97ec82db', '01a2ed29-0756-7158-ab26-603421f6261b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '398b6f8dfc9f9b31821d1235fa682ab21cf90154', '2a77299695933248f19d35ca91410a3490bf2990198415a45b087fd812c36967', 'rejected', 'الإيصال غير واضح', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0b7a-70ce-be27-fd68dc033b70', '01a2ed29-0756-7158-ab26-603421f6261b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 1499000, 1500000, 1000, 'waive', '2025-01-01', 'bank_transfer', 'حوالة الراجحي', '398b6f8dfc9f9b31821d1235fa682ab21cf90154', '2a77299695933248f19d35ca91410a3490bf2990198415a45b087fd812c36967', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, ' حواله الراجحي #'),
	('01a2ed29-0ba2-763e-b004-8ab55c0229fd', '01a2ed29-0756-7158-ab26-667e597c0a99', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 500000, 1500000, 0, 'keep', '2025-01-01', 'cash', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0bb7-7005-ba68-e9e3f666b517', '01a2ed29-0756-7158-ab26-667e597c0a99', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 900000, 1000000, 100000, 'waive', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'reversed', NULL, 'لم تصل الحوالة', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0beb-70e7-a78b-94fbc19683cb', '01a2ed29-0756-7158-ab26-6a1ecd730dd8', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '398b6f8dfc9f9b31821d1235fa682ab21cf90154', '2a77299695933248f19d35ca91410a3490bf2990198415a45b087fd812c36967', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0c3c-7089-8ceb-b7b44dc0e2f1', '01a2ed29-0756-7158-ab26-6ee1848e65d3', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 0, 1500000, 1500000, 'waive', '2025-01-01', 'bank_transfer', 'مقابل الترميم', NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, ' مقابل الترميم #'),
	('01a2ed29-0cf8-71d9-8236-ba4acd9ce301', '01a2ed29-0c80-73ba-9c1e-9776271d176d', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 1000000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '8f7f7fbd44156490bf65a153034f999d3fae9022', 'd9b22cbe975ac7ee716110bea57bb879713230cf0add04b7479a77f1a4919f3d', 'under_review', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0d18-732d-868a-8c77428212d2', '01a2ed29-0c80-73ba-9c1e-91cbd5354a4f', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 6100000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '8f7f7fbd44156490bf65a153034f999d3fae9022', 'd9b22cbe975ac7ee716110bea57bb879713230cf0add04b7479a77f1a4919f3d', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0dc6-7762-995a-d63101bffd48', '01a2ed29-0dab-71c9-baad-7d43f07229a3', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 3000000, 1500000, 0, NULL, '2025-01-04', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0dd6-746e-a066-e9cab8d16dad', '01a2ed29-0dab-71c9-baad-8b7ab4826519', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 2000000, 1500000, 0, NULL, '2024-12-20', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0df8-74ae-9480-e9a8fae1c10f', '01a2ed29-0dab-71c9-baad-85b6c5803de6', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 2500000, 1000000, 0, NULL, '2024-12-10', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0e5a-70ba-bcce-5cbf73fa0b64', '01a2ed29-0e49-716b-b496-099ae8fd6660', '01a2ed29-0e48-770e-b510-9f27da5af7e9', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'history', 1500000, 1500000, 0, NULL, '2024-01-01', 'other', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0e5a-70ba-bcce-62d6499a597b', '01a2ed29-0e49-716b-b496-0ea1fae44b8b', '01a2ed29-0e48-770e-b510-9f27da5af7e9', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'history', 1500000, 1500000, 0, NULL, '2024-04-01', 'other', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0e92-73c8-b26c-f95085d1622c', '01a2ed29-0e7e-7449-92bb-d224d4bd8e74', '01a2ed29-0e7d-754f-b679-5512162bf56d', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '283749dea6742298109bb178a5dd75fdbdfe2fa5', 'd041e0f1b32a46dc9ea62d4975d936fb4ee8286d7f6324379ee7806548fa24c6', 'rejected', 'الإيصال غير واضح', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0eca-748e-9125-1ebd5a7979c3', '01a2ed29-0ec0-7482-b560-c70a582d5326', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 100000, 6000000, 0, 'keep', '2025-01-01', 'cash', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0edb-7621-bf2f-e44a15e2a911', '01a2ed29-0ec0-7482-b560-c70a582d5326', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0eb1-762b-b1bf-075ad7a23ae9', 'tenant', 50000, 5900000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '6cc577af0db8e842bb304ec341c281946e14f56a', '89b3bd36e31451564cf5d19186ad784eb8596ecf1f0512eb8d2fdf89c0eb6e47', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0f5b-764e-9326-6f9ae8a7f939', '01a2ed29-0f42-73f8-b0ed-6916272ffae5', '01a2ed29-0f41-702e-978b-524bd97825a3', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f32-738b-8eae-e07e78af5746', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'f70777ccc6a782e9dad9d3930ccfef9820096335', '5a6ff94d9686dfc299819407a3a91117130fd9a92030cb79ca43b799928ee3fc', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0f6e-711a-96b8-0c7176ddccb9', '01a2ed29-0f42-73f8-b0ed-6c926ea445c8', '01a2ed29-0f41-702e-978b-524bd97825a3', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f32-738b-8eae-e07e78af5746', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, 'f70777ccc6a782e9dad9d3930ccfef9820096335', '5a6ff94d9686dfc299819407a3a91117130fd9a92030cb79ca43b799928ee3fc', 'under_review', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0fbc-702a-8fb9-6f5d6de67dfa', '01a2ed29-0fa7-74fd-bc04-dae2cf85d222', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', '01a2ed29-0f97-75c8-95d6-1a3c3131424b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '21775d6f53c7504a1a20ace279493334301c9dd3', '99541cd9aa690d6e0309cf960928a3905158ff39c15a9ae5b55f56b0a439e12d', 'approved', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-0fcd-74c0-9f58-e037b0009496', '01a2ed29-0fa7-74fd-bc04-df1b27a5c7fd', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', '01a2ed29-0f97-75c8-95d6-1a3c3131424b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 3000000, 3000000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '21775d6f53c7504a1a20ace279493334301c9dd3', '99541cd9aa690d6e0309cf960928a3905158ff39c15a9ae5b55f56b0a439e12d', 'withdrawn', NULL, NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-1236-769e-a586-1394cf7c4f0d', '01a2ed29-122a-7766-853c-80216c0a6ffe', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-123f-72ac-97c2-944d8d770fac', '01a2ed29-122a-7766-853c-89881e5ac6a6', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 1500000, 1500000, 0, NULL, '2025-01-03', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-1262-713f-820c-64b1c4aa91e6', '01a2ed29-1257-762a-b400-65fdb50dbe81', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 3000000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-126b-73fa-8711-12ff4d720b71', '01a2ed29-1257-762a-b400-6cc75b5f09fd', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 1400000, 1500000, 100000, 'waive', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-1282-713f-962c-75412ff53503', '01a2ed29-1257-762a-b400-72af4d7c2d09', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'tenant', 1500000, 1500000, 0, NULL, '2025-01-01', 'bank_transfer', NULL, '56c40a5d7f80d7c44c75eb0d74864e57e9dadfea', '3b229247dc3b380116a1df216b686e2492732eedb92af2f72efd6393b4e278b0', 'under_review', NULL, NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-12b2-754e-9076-3eeccddc8077', '01a2ed29-12a4-709f-9d96-3329cb45d020', '01a2ed29-12a3-7784-9d01-ba7d896a760f', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 400000, 3000000, 0, 'keep', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2ed29-12c7-758d-be28-08b6b63f3c7f', '01a2ed29-1170-7769-a957-eadfe939cc95', '01a2ed29-116f-76f7-bed2-a736e149b302', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'landlord', 10000, 6000000, 0, 'keep', '2025-01-01', 'bank_transfer', NULL, NULL, NULL, 'approved', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public."documentCounters" VALUES
	('01a2ed29-0667-7699-a042-32e4def5611b:invoice', 4),
	('01a2ed29-0667-7699-a042-32e4def5611b:receipt_voucher', 16),
	('01a2ed29-0f97-75c8-95d6-1a3c3131424b:receipt_voucher', 1);
INSERT INTO public.documents VALUES
	('01a2ed29-0b89-710a-ad27-0fa48d80ba62', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0b7a-70ce-be27-fd68dc033b70', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'receipt_voucher', 'RV-000001', 1499000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00', 'payment', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'أبو فهد', NULL, NULL, NULL, NULL, '{"id":"01a2ed29-06f6-777d-8e82-96e7f53ae586","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0741-741a-9fa7-33b288bd5ee4","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1499000,"inFull":true}],"waived":1000,"credit":0,"method":"bank_transfer","reference":null,"paidOn":"2025-01-01"}', ' rv 1 14990 ابو فهد احمد الزهراني شقه 4 عماره النخيل #'),
	('01a2ed29-0ba6-71f8-8312-216651f3af1d', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0ba2-763e-b004-8ab55c0229fd', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'receipt_voucher', 'RV-000002', 500000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, 'أبو فهد', NULL, NULL, NULL, NULL, '{"id":"01a2ed29-06f6-777d-8e82-96e7f53ae586","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0741-741a-9fa7-33b288bd5ee4","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":500000,"inFull":false}],"waived":0,"credit":0,"method":"cash","paidOn":"2025-01-01"}', ' rv 2 5000 ابو فهد شقه 4 عماره النخيل #'),
	('01a2ed29-0bb8-702c-b3b4-a3f9fbba0920', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0bb7-7005-ba68-e9e3f666b517', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'receipt_voucher', 'RV-000003', 900000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', 'payment', NULL, 'أبو فهد', NULL, NULL, NULL, 'لم تصل الحوالة', '{"id":"01a2ed29-06f6-777d-8e82-96e7f53ae586","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0741-741a-9fa7-33b288bd5ee4","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":900000,"inFull":true}],"waived":100000,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 3 9000 ابو فهد شقه 4 عماره النخيل #'),
	('01a2ed29-0d4f-7253-838e-97c048eeb80a', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '01a2ed29-0d18-732d-868a-8c77428212d2', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'receipt_voucher', 'RV-000004', 6100000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00', 'payment', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed29-0c5d-705a-9826-d4e512f40204","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0c79-7749-bcfb-65f0ab5f963f","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1500000,"inFull":true},{"leaseId":"01a2ed29-0c79-7749-bcfb-65f0ab5f963f","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":500000,"inFull":false},{"leaseId":"01a2ed29-0c79-7749-bcfb-65f0ab5f963f","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":1500000,"inFull":true},{"leaseId":"01a2ed29-0c79-7749-bcfb-65f0ab5f963f","seq":4,"periodStart":"2025-10-01","periodEnd":"2025-12-31","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":1100000,"method":"bank_transfer","reference":null,"paidOn":"2025-01-01"}', ' rv 4 61000 احمد الزهراني شقه 4 عماره النخيل #'),
	('01a2ed29-0dc7-7445-870c-71ebbd415ad1', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0dc6-7762-995a-d63101bffd48', NULL, 'receipt_voucher', 'RV-000005', 3000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, NULL, '+966565800001', NULL, NULL, NULL, '{"id":"01a2ed29-0d89-743d-a744-89fa9c692dd8","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0da9-76a4-90b4-e049d54bd9d9","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1500000,"inFull":true},{"leaseId":"01a2ed29-0da9-76a4-90b4-e049d54bd9d9","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-04"}', ' rv 5 30000 966565800001 565800001 شقه 4 عماره النخيل #966565800001 0565800001'),
	('01a2ed29-0ddb-76ae-b45c-40c71d9e2c5e', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0dd6-746e-a066-e9cab8d16dad', NULL, 'receipt_voucher', 'RV-000006', 2000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, NULL, '+966565800001', NULL, NULL, NULL, '{"id":"01a2ed29-0d89-743d-a744-89fa9c692dd8","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0da9-76a4-90b4-e049d54bd9d9","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":500000,"inFull":false},{"leaseId":"01a2ed29-0da9-76a4-90b4-e049d54bd9d9","seq":4,"periodStart":"2025-10-01","periodEnd":"2025-12-31","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2024-12-20"}', ' rv 6 20000 966565800001 565800001 شقه 4 عماره النخيل #966565800001 0565800001'),
	('01a2ed29-0e03-73c8-bfb2-cd5eb6fde660', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0df8-74ae-9480-e9a8fae1c10f', NULL, 'receipt_voucher', 'RV-000007', 2500000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, NULL, '+966565800001', NULL, NULL, NULL, '{"id":"01a2ed29-0d89-743d-a744-89fa9c692dd8","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0da9-76a4-90b4-e049d54bd9d9","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":1000000,"method":"bank_transfer","paidOn":"2024-12-10"}', ' rv 7 25000 966565800001 565800001 شقه 4 عماره النخيل #966565800001 0565800001'),
	('01a2ed29-0e6c-7611-9434-10e6e607c52f', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0e48-770e-b510-9f27da5af7e9', NULL, NULL, 'invoice', 'INV-000001', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, 'عبد الله بن أحمد', '+966541840002', NULL, NULL, NULL, '{"id":"01a2ed29-0e28-7260-a0bc-8be32ef590f8","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', NULL, ' inv 1 250 .5 عبد الله بن احمد 966541840002 541840002 شقه 4 عماره النخيل #966541840002 0541840002'),
	('01a2ed29-0ecb-77c2-902a-4389b7363763', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', '01a2ed29-0eca-748e-9125-1ebd5a7979c3', NULL, 'receipt_voucher', 'RV-000008', 100000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, 'نورة', '+966536460003', NULL, NULL, NULL, '{"id":"01a2ed29-0eba-727f-a594-99dbf3bad454","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0ebf-716c-a86a-ee1d02cf61d1","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-12-31","label":null,"amount":100000,"inFull":false}],"waived":0,"credit":0,"method":"cash","paidOn":"2025-01-01"}', ' rv 8 1000 نوره 966536460003 536460003 شقه 4 عماره النخيل #966536460003 0536460003'),
	('01a2ed29-0ee8-7506-99b8-f0621402fd09', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', NULL, NULL, 'invoice', 'INV-000002', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, 'نورة', NULL, NULL, NULL, NULL, '{"id":"01a2ed29-0eba-727f-a594-99dbf3bad454","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', NULL, ' inv 2 250 .5 نوره شقه 4 عماره النخيل #'),
	('01a2ed29-0f23-760a-8098-e2b4158a5d6b', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f15-74f0-88d5-05e7ab747f06', NULL, NULL, 'invoice', 'INV-000003', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, 'سعد', '+966536460003', NULL, NULL, NULL, '{"id":"01a2ed29-0f0f-756b-8ca4-25759f95e540","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', NULL, ' inv 3 250 .5 سعد 966536460003 536460003 شقه 4 عماره النخيل #966536460003 0536460003'),
	('01a2ed29-0f64-732a-adf2-c341dbe6e205', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f41-702e-978b-524bd97825a3', '01a2ed29-0f5b-764e-9326-6f9ae8a7f939', '01a2ed29-0f32-738b-8eae-e07e78af5746', 'receipt_voucher', 'RV-000009', 3000000, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'payment', NULL, NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed29-0f3b-722d-942b-1728a7b17a90","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0f41-702e-978b-524bd97825a3","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-06-30","label":null,"amount":3000000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","reference":null,"paidOn":"2025-01-01"}', ' rv 9 30000 شقه 4 عماره النخيل #'),
	('01a2ed29-0fc6-704f-ba94-3da6d4b39de9', '01a2ed29-0f97-75c8-95d6-1a3c3131424b', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', '01a2ed29-0fbc-702a-8fb9-6f5d6de67dfa', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'receipt_voucher', 'RV-000001', 3000000, '2025-01-05', NULL, NULL, 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00', 'payment', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed29-0fa1-7500-961a-6eb23b99b00a","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5","seq":1,"periodStart":"2024-01-01","periodEnd":"2024-06-30","label":null,"amount":3000000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","reference":null,"paidOn":"2025-01-01"}', ' rv 1 30000 احمد الزهراني شقه 4 عماره النخيل #'),
	('01a2ed29-0ff9-7589-bff8-a13e457726b9', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, NULL, NULL, 'payment_voucher', 'س/12', 25050, '2025-01-05', 'edff5ccfd48d97fdbcad60d29073a699a7107c7a', 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, ' س 12 250 .5 #'),
	('01a2ed29-0ffd-7268-8677-c1d47bf5d1a2', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, NULL, NULL, 'receipt_voucher', 'RV-000010', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-01-05 09:00:00+00', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, ' rv 10 250 .5 #'),
	('01a2ed29-11c3-7368-b253-e6c67339f308', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-116f-76f7-bed2-a736e149b302', NULL, '01a2ed29-0697-7672-b100-ed654caa7a6a', 'invoice', 'INV-000004', 25050, '2025-01-05', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-01-05 09:00:00+00', 'manual', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed29-1169-766f-84d4-4742bbdd8f7e","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', NULL, ' inv 4 250 .5 احمد الزهراني شقه 4 عماره النخيل #'),
	('01a2ed29-1237-77c3-b1b4-40d5133d9c49', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-1236-769e-a586-1394cf7c4f0d', NULL, 'receipt_voucher', 'RV-000011', 1500000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966565800001', NULL, NULL, NULL, '{"id":"01a2ed29-1224-72b9-b06e-cb3f8330c775","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-1229-750e-b1e8-0e774ac4a999","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 11 15000 966565800001 565800001 شقه 4 عماره النخيل #966565800001 0565800001'),
	('01a2ed29-123f-72ac-97c2-9cc9e58bb650', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-123f-72ac-97c2-944d8d770fac', NULL, 'receipt_voucher', 'RV-000012', 1500000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966565800001', NULL, NULL, NULL, '{"id":"01a2ed29-1224-72b9-b06e-cb3f8330c775","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-1229-750e-b1e8-0e774ac4a999","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-03"}', ' rv 12 15000 966565800001 565800001 شقه 4 عماره النخيل #966565800001 0565800001'),
	('01a2ed29-1263-756f-a836-74193f10d1fd', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-1262-713f-820c-64b1c4aa91e6', NULL, 'receipt_voucher', 'RV-000013', 3000000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966565800001', NULL, NULL, NULL, '{"id":"01a2ed29-1251-71a7-a523-77c7e0ee687c","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-1256-779b-8a37-e935e3fdef1b","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-03-31","label":null,"amount":1500000,"inFull":true},{"leaseId":"01a2ed29-1256-779b-8a37-e935e3fdef1b","seq":2,"periodStart":"2025-04-01","periodEnd":"2025-06-30","label":null,"amount":1500000,"inFull":true}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 13 30000 966565800001 565800001 شقه 4 عماره النخيل #966565800001 0565800001'),
	('01a2ed29-126c-73e7-9e9b-667f21256d35', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-126b-73fa-8711-12ff4d720b71', NULL, 'receipt_voucher', 'RV-000014', 1400000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966565800001', NULL, NULL, NULL, '{"id":"01a2ed29-1251-71a7-a523-77c7e0ee687c","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-1256-779b-8a37-e935e3fdef1b","seq":3,"periodStart":"2025-07-01","periodEnd":"2025-09-30","label":null,"amount":1400000,"inFull":true}],"waived":100000,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 14 14000 966565800001 565800001 شقه 4 عماره النخيل #966565800001 0565800001'),
	('01a2ed29-12b3-764a-b825-a0581c47ebaa', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-12a3-7784-9d01-ba7d896a760f', '01a2ed29-12b2-754e-9076-3eeccddc8077', NULL, 'receipt_voucher', 'RV-000015', 400000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', NULL, NULL, '2025-06-01 09:00:00+00', 'payment', NULL, NULL, '+966565800001', NULL, NULL, NULL, '{"id":"01a2ed29-1294-75a3-aca1-aea29507dd77","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-12a3-7784-9d01-ba7d896a760f","seq":2,"periodStart":"2025-07-01","periodEnd":"2025-12-31","label":null,"amount":400000,"inFull":false}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 15 4000 966565800001 565800001 شقه 4 عماره النخيل #966565800001 0565800001'),
	('01a2ed29-12c8-73eb-9bdf-ab7dfa427172', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-116f-76f7-bed2-a736e149b302', '01a2ed29-12c7-758d-be28-08b6b63f3c7f', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'receipt_voucher', 'RV-000016', 10000, '2025-06-01', NULL, 'عبدالرحمن القحطاني', 'أحمد الزهراني', NULL, '2025-06-01 09:00:00+00', 'payment', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, NULL, NULL, NULL, NULL, '{"id":"01a2ed29-1169-766f-84d4-4742bbdd8f7e","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}', '{"lines":[{"leaseId":"01a2ed29-116f-76f7-bed2-a736e149b302","seq":1,"periodStart":"2025-01-01","periodEnd":"2025-12-31","label":null,"amount":10000,"inFull":false}],"waived":0,"credit":0,"method":"bank_transfer","paidOn":"2025-01-01"}', ' rv 16 100 احمد الزهراني شقه 4 عماره النخيل #');
INSERT INTO public.files VALUES
	('21775d6f53c7504a1a20ace279493334301c9dd3', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'uploaded', 'application/pdf', '99541cd9aa690d6e0309cf960928a3905158ff39c15a9ae5b55f56b0a439e12d', NULL, '2025-01-05 09:00:00+00', 3411),
	('283749dea6742298109bb178a5dd75fdbdfe2fa5', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'uploaded', 'application/pdf', 'd041e0f1b32a46dc9ea62d4975d936fb4ee8286d7f6324379ee7806548fa24c6', NULL, '2025-01-05 09:00:00+00', 3411),
	('39823222b10d76204398331f753032d47fba07f9', '01a2ed29-0667-7699-a042-32e4def5611b', 'drawn', 'application/pdf', '7849a663c075cb51c1d273e13422a2609953407c054d88418148cd037c3ba042', '2025-06-01 09:00:00+00', '2025-01-05 09:00:00+00', 44520),
	('398b6f8dfc9f9b31821d1235fa682ab21cf90154', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'uploaded', 'application/pdf', '2a77299695933248f19d35ca91410a3490bf2990198415a45b087fd812c36967', NULL, '2025-01-05 09:00:00+00', 3411),
	('56c40a5d7f80d7c44c75eb0d74864e57e9dadfea', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'uploaded', 'application/pdf', '3b229247dc3b380116a1df216b686e2492732eedb92af2f72efd6393b4e278b0', NULL, '2025-06-01 09:00:00+00', 3411),
	('673a8c0be2fdd32465a0e9fc14efe1185debb8c2', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'uploaded', 'image/jpeg', 'ec5fde5f1c79c6e97abe73adf2740d113070d26d822db7c67ceb41342504da63', NULL, '2025-01-05 09:00:00+00', 1106),
	('6cc577af0db8e842bb304ec341c281946e14f56a', '01a2ed29-0eb1-762b-b1bf-075ad7a23ae9', 'uploaded', 'application/pdf', '89b3bd36e31451564cf5d19186ad784eb8596ecf1f0512eb8d2fdf89c0eb6e47', NULL, '2025-01-05 09:00:00+00', 3411),
	('8f7f7fbd44156490bf65a153034f999d3fae9022', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'uploaded', 'application/pdf', 'd9b22cbe975ac7ee716110bea57bb879713230cf0add04b7479a77f1a4919f3d', NULL, '2025-01-05 09:00:00+00', 3411),
	('dd42faba6507304a9953b1c40c885067a95ce9bb', '01a2ed29-0667-7699-a042-32e4def5611b', 'drawn', 'application/pdf', '063995a0406fa2d1656e2992e904aab4edea2a34a94a4ce7d3354225d3b41105', NULL, '2025-06-01 09:00:00+00', 38163),
	('edff5ccfd48d97fdbcad60d29073a699a7107c7a', '01a2ed29-0667-7699-a042-32e4def5611b', 'uploaded', 'application/pdf', '0b72f278c93818e3ac394e4bb4b2709ef4b8d50ae5280bec3b0ff6dbc54d1939', NULL, '2025-01-05 09:00:00+00', 3411),
	('f70777ccc6a782e9dad9d3930ccfef9820096335', '01a2ed29-0f32-738b-8eae-e07e78af5746', 'uploaded', 'application/pdf', '5a6ff94d9686dfc299819407a3a91117130fd9a92030cb79ca43b799928ee3fc', NULL, '2025-01-05 09:00:00+00', 3411);
INSERT INTO public."idempotencyKeys" VALUES
	('f6e9396e4c95cf58a6160c0def06aba9ac41b3a85b7de48761e3c59563fa5f1c', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-116f-76f7-bed2-a736e149b302', '3cd771bc8acf8b3cf4c1e5121da4eb320944a3a04d826d671403318670ba050e', '{"id":"01a2ed29-12c7-758d-be28-08b6b63f3c7f","installmentId":"01a2ed29-1170-7769-a957-eadfe939cc95","leaseId":"01a2ed29-116f-76f7-bed2-a736e149b302","tenantId":null,"source":"landlord","amount":"100.00","claimedAmount":"100.00","dueAmount":"60000.00","waived":"0.00","shortfall":"keep","paidOn":"2025-01-01","claimedPaidOn":"2025-01-01","method":"bank_transfer","reference":null,"note":null,"receiptPath":null,"status":"approved","rejectReason":null,"reverseReason":null,"documentId":"01a2ed29-12c8-73eb-9bdf-ab7dfa427172","documentNumber":"RV-000016","lines":[{"installmentId":"01a2ed29-1170-7769-a957-eadfe939cc95","leaseId":"01a2ed29-116f-76f7-bed2-a736e149b302","seq":1,"label":null,"periodStart":"2025-01-01","periodEnd":"2025-12-31","dueDate":"2025-01-01","unit":{"id":"01a2ed29-1169-766f-84d4-4742bbdd8f7e","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"},"amount":"100.00","dueAmount":"60000.00","waived":"0.00","balance":"59900.00","status":"unpaid"}],"seenAt":null,"reviewedAt":"2025-06-01T09:00:00.000Z","createdAt":"2025-06-01T09:00:00.000Z","updatedAt":"2025-06-01T09:00:00.000Z","party":"landlord","unit":{"id":"01a2ed29-1169-766f-84d4-4742bbdd8f7e","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"},"landlordName":"عبدالرحمن القحطاني","tenantName":"أحمد الزهراني","tenantPhone":"+966565800001","installment":{"id":"01a2ed29-1170-7769-a957-eadfe939cc95","seq":1,"label":null,"periodStart":"2025-01-01","periodEnd":"2025-12-31","dueDate":"2025-01-01","amount":"60000.00","balance":"59900.00","status":"unpaid"},"farDate":false,"duplicateOf":[],"allocations":[{"installmentId":"01a2ed29-1170-7769-a957-eadfe939cc95","leaseId":"01a2ed29-116f-76f7-bed2-a736e149b302","seq":1,"label":null,"periodStart":"2025-01-01","periodEnd":"2025-12-31","dueDate":"2025-01-01","amount":"100.00","inFull":false,"unit":{"id":"01a2ed29-1169-766f-84d4-4742bbdd8f7e","name":"شقة 4","buildingName":"عمارة النخيل","city":"الرياض","type":"apartment"}}],"credit":"0.00","creditSpent":"0.00","twins":[],"timeline":[{"event":"recorded","at":"2025-06-01T09:00:00.000Z","confirmationId":"01a2ed29-12c7-758d-be28-08b6b63f3c7f","amount":"100.00","paidOn":"2025-01-01","claimedAmount":"100.00","claimedPaidOn":"2025-01-01","waived":"0.00","reason":null}],"effects":{"reversal":{"reopens":[{"installmentId":"01a2ed29-1170-7769-a957-eadfe939cc95","leaseId":"01a2ed29-116f-76f7-bed2-a736e149b302","seq":1,"label":null,"periodStart":"2025-01-01","periodEnd":"2025-12-31","dueDate":"2025-01-01","amount":"100.00"}],"credit":"0.00","blocked":false,"key":"1afxe0i"}}}', '2025-06-01 09:00:00+00');
INSERT INTO public.installments VALUES
	('01a2ed29-0756-7158-ab26-603421f6261b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 1500000, 'paid', 1499000, 1000, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed29-0756-7158-ab26-667e597c0a99', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2025-04-01', 1500000, 'unpaid', 500000, 0, 1000000, NULL, NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed29-0756-7158-ab26-6a1ecd730dd8', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', 3, '2025-07-01', 1500000, 'unpaid', 0, 0, 1500000, NULL, NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed29-0756-7158-ab26-6ee1848e65d3', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-0667-7699-a042-32e4def5611b', 4, '2025-10-01', 1500000, 'paid', 0, 1500000, 0, '2025-01-01', NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed29-0c80-73ba-9c1e-91cbd5354a4f', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed29-0c80-73ba-9c1e-9776271d176d', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2025-04-01', 1500000, 'pending_review', 500000, 0, 1000000, NULL, NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed29-0c80-73ba-9c1e-9b363e2ee03d', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '01a2ed29-0667-7699-a042-32e4def5611b', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed29-0c80-73ba-9c1e-9e7b9d049b3f', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '01a2ed29-0667-7699-a042-32e4def5611b', 4, '2025-10-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed29-0dab-71c9-baad-7d43f07229a3', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-04', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed29-0dab-71c9-baad-810ba4cd5258', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-04', NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed29-0dab-71c9-baad-85b6c5803de6', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0667-7699-a042-32e4def5611b', 3, '2025-07-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-10', NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed29-0dab-71c9-baad-8b7ab4826519', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0667-7699-a042-32e4def5611b', 4, '2025-10-01', 1500000, 'paid', 1500000, 0, 0, '2024-12-20', NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed29-0e49-716b-b496-099ae8fd6660', '01a2ed29-0e48-770e-b510-9f27da5af7e9', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2024-01-01', 1500000, 'paid', 1500000, 0, 0, '2024-01-01', NULL, NULL, '2024-01-01', '2024-03-31'),
	('01a2ed29-0e49-716b-b496-0ea1fae44b8b', '01a2ed29-0e48-770e-b510-9f27da5af7e9', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2024-04-01', 1500000, 'paid', 1500000, 0, 0, '2024-04-01', NULL, NULL, '2024-04-01', '2024-06-30'),
	('01a2ed29-0e49-716b-b496-12ccf16243a8', '01a2ed29-0e48-770e-b510-9f27da5af7e9', '01a2ed29-0667-7699-a042-32e4def5611b', 3, '2024-07-01', 500000, 'unpaid', 0, 0, 500000, NULL, NULL, NULL, '2024-07-01', '2024-07-31'),
	('01a2ed29-0e7e-7449-92bb-c41c1ee675fe', '01a2ed29-0e7d-754f-b679-5512162bf56d', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 2500000, 'unpaid', 0, 0, 2500000, NULL, NULL, NULL, '2025-01-01', '2025-06-30'),
	('01a2ed29-0e7e-7449-92bb-c85251f2c424', '01a2ed29-0e7d-754f-b679-5512162bf56d', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2025-07-01', 2500000, 'unpaid', 0, 0, 2500000, NULL, NULL, NULL, '2025-07-01', '2025-12-31'),
	('01a2ed29-0e7e-7449-92bb-cd65413b0822', '01a2ed29-0e7d-754f-b679-5512162bf56d', '01a2ed29-0667-7699-a042-32e4def5611b', 3, '2025-07-01', 1500000, 'cancelled', 0, 0, 0, NULL, '2025-01-05 09:00:00+00', NULL, '2025-07-01', '2025-09-30'),
	('01a2ed29-0e7e-7449-92bb-d224d4bd8e74', '01a2ed29-0e7d-754f-b679-5512162bf56d', '01a2ed29-0667-7699-a042-32e4def5611b', 4, '2025-10-01', 1500000, 'cancelled', 0, 0, 0, NULL, '2025-01-05 09:00:00+00', NULL, '2025-10-01', '2025-12-31'),
	('01a2ed29-0ec0-7482-b560-c70a582d5326', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 6000000, 'unpaid', 100000, 0, 5900000, NULL, NULL, NULL, '2025-01-01', '2025-12-31'),
	('01a2ed29-0f16-700c-bb65-5d858be04bb0', '01a2ed29-0f15-74f0-88d5-05e7ab747f06', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 6000000, 'unpaid', 0, 0, 6000000, NULL, NULL, NULL, '2025-01-01', '2025-12-31'),
	('01a2ed29-0f42-73f8-b0ed-6916272ffae5', '01a2ed29-0f41-702e-978b-524bd97825a3', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 3000000, 'paid', 3000000, 0, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-06-30'),
	('01a2ed29-0f42-73f8-b0ed-6c926ea445c8', '01a2ed29-0f41-702e-978b-524bd97825a3', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2025-07-01', 3000000, 'pending_review', 0, 0, 3000000, NULL, NULL, NULL, '2025-07-01', '2025-12-31'),
	('01a2ed29-0fa7-74fd-bc04-dae2cf85d222', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', '01a2ed29-0f97-75c8-95d6-1a3c3131424b', 1, '2024-01-01', 3000000, 'paid', 3000000, 0, 0, '2025-01-01', NULL, NULL, '2024-01-01', '2024-06-30'),
	('01a2ed29-0fa7-74fd-bc04-df1b27a5c7fd', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', '01a2ed29-0f97-75c8-95d6-1a3c3131424b', 2, '2024-07-01', 3000000, 'unpaid', 0, 0, 3000000, NULL, NULL, NULL, '2024-07-01', '2024-12-31'),
	('01a2ed29-1170-7769-a957-eadfe939cc95', '01a2ed29-116f-76f7-bed2-a736e149b302', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 6000000, 'unpaid', 10000, 0, 5990000, NULL, NULL, NULL, '2025-01-01', '2025-12-31'),
	('01a2ed29-11cc-7228-925e-d464065fb663', '01a2ed29-11cb-7768-b591-6f7a5f78f7b7', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-06-03', 6000000, 'unpaid', 0, 0, 6000000, NULL, NULL, NULL, '2025-06-03', '2026-06-02'),
	('01a2ed29-122a-7766-853c-80216c0a6ffe', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed29-122a-7766-853c-87d841178f2a', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-03', NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed29-122a-7766-853c-89881e5ac6a6', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-0667-7699-a042-32e4def5611b', 3, '2025-07-01', 1500000, 'cancelled', 0, 0, 0, NULL, NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed29-122a-7766-853c-8d96d2f28432', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-0667-7699-a042-32e4def5611b', 4, '2025-10-01', 1500000, 'cancelled', 0, 0, 0, NULL, NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed29-1257-762a-b400-65fdb50dbe81', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-01-01', '2025-03-31'),
	('01a2ed29-1257-762a-b400-684b54a62851', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2025-04-01', 1500000, 'paid', 1500000, 0, 0, '2025-01-01', NULL, NULL, '2025-04-01', '2025-06-30'),
	('01a2ed29-1257-762a-b400-6cc75b5f09fd', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-0667-7699-a042-32e4def5611b', 3, '2025-07-01', 1500000, 'cancelled', 0, 0, 0, NULL, NULL, NULL, '2025-07-01', '2025-09-30'),
	('01a2ed29-1257-762a-b400-72af4d7c2d09', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-0667-7699-a042-32e4def5611b', 4, '2025-10-01', 1500000, 'pending_review', 0, 0, 1500000, NULL, NULL, NULL, '2025-10-01', '2025-12-31'),
	('01a2ed29-12a4-709f-9d96-2e21eeb3721c', '01a2ed29-12a3-7784-9d01-ba7d896a760f', '01a2ed29-0667-7699-a042-32e4def5611b', 1, '2025-01-01', 3000000, 'unpaid', 400000, 0, 2600000, NULL, NULL, NULL, '2025-01-01', '2025-06-30'),
	('01a2ed29-12a4-709f-9d96-3329cb45d020', '01a2ed29-12a3-7784-9d01-ba7d896a760f', '01a2ed29-0667-7699-a042-32e4def5611b', 2, '2025-07-01', 3000000, 'cancelled', 0, 0, 0, NULL, NULL, NULL, '2025-07-01', '2025-12-31');
INSERT INTO public."jobRuns" VALUES
	('daily:2025-06-01', '2025-06-01');
INSERT INTO public.kysely_migration VALUES
	('0001-first-tables', '2027-01-06T22:40:23.369Z'),
	('0002-installments-by-date', '2027-01-06T22:40:23.372Z'),
	('0003-issued-documents', '2027-01-06T22:40:23.383Z'),
	('0004-payment-tables', '2027-01-06T22:40:23.404Z'),
	('0005-split-payments', '2027-01-06T22:40:23.442Z'),
	('0006-account-details', '2027-01-06T22:40:23.468Z'),
	('0007-notices', '2027-01-06T22:40:23.469Z'),
	('0008-store-identity', '2027-01-06T22:40:23.475Z'),
	('0009-file-sizes', '2027-01-06T22:40:23.476Z'),
	('0010-oldest-unpaid', '2027-01-06T22:40:23.481Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public."leaseDeclines" VALUES
	('01a2ed29-0f28-778f-8fdd-f6fb4320e988', '01a2ed29-0f15-74f0-88d5-05e7ab747f06', '01a2ed29-0eb1-762b-b1bf-075ad7a23ae9');
INSERT INTO public.leases VALUES
	('01a2ed29-0741-741a-9fa7-33b288bd5ee4', '01a2ed29-06f6-777d-8e82-96e7f53ae586', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', 'أبو فهد', ' ابو فهد 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0697-7672-b100-ed654caa7a6a', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 500000, NULL, NULL, 1999000, 1501000, 2500000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, '2025-04-01'),
	('01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '01a2ed29-0c5d-705a-9826-d4e512f40204', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0697-7672-b100-ed654caa7a6a', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, NULL, NULL, 6100000, 0, 1000000, 1100000, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, NULL),
	('01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '01a2ed29-0d89-743d-a744-89fa9c692dd8', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, NULL, NULL, 7500000, 0, 0, 1500000, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, NULL),
	('01a2ed29-0e48-770e-b510-9f27da5af7e9', '01a2ed29-0e28-7260-a0bc-8be32ef590f8', '01a2ed29-0667-7699-a042-32e4def5611b', '+966541840002', 'عبد الله بن أحمد', ' عبد الله بن احمد 966541840002 541840002 #966541840002 0541840002', NULL, NULL, NULL, '2024-01-01', '2024-07-31', 6000000, 'quarterly', 'prorated', 0, NULL, NULL, 3000000, 0, 500000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 3, NULL, '2024-07-01'),
	('01a2ed29-0e7d-754f-b679-5512162bf56d', '01a2ed29-0e77-76ac-876d-5b0e04a50db4', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0697-7672-b100-ed654caa7a6a', '2025-01-05', '2025-01-01', '2025-12-31', 5000000, 'semiannual', NULL, 0, NULL, NULL, 0, 0, 5000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 2, 4, NULL, '2025-01-01'),
	('01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', '01a2ed29-0eba-727f-a594-99dbf3bad454', '01a2ed29-0667-7699-a042-32e4def5611b', '+966547680004', 'نورة', ' نوره 966547680004 547680004 #966547680004 0547680004', '01a2ed29-0ef2-74a7-8ff7-134bb6d09ffb', NULL, '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, NULL, 100000, 0, 5900000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '2025-01-01'),
	('01a2ed29-0f15-74f0-88d5-05e7ab747f06', '01a2ed29-0f0f-756b-8ca4-25759f95e540', '01a2ed29-0667-7699-a042-32e4def5611b', '+966536460003', 'سعد', ' سعد 966536460003 536460003 #966536460003 0536460003', NULL, NULL, NULL, '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, '2025-01-05 09:00:00+00', 0, 0, 6000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '2025-01-01'),
	('01a2ed29-0f41-702e-978b-524bd97825a3', '01a2ed29-0f3b-722d-942b-1728a7b17a90', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, NULL, '  #', NULL, NULL, NULL, '2025-01-01', '2025-12-31', 6000000, 'semiannual', NULL, 0, NULL, NULL, 3000000, 0, 3000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 2, NULL, NULL),
	('01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', '01a2ed29-0fa1-7500-961a-6eb23b99b00a', '01a2ed29-0f97-75c8-95d6-1a3c3131424b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0697-7672-b100-ed654caa7a6a', '2025-01-05', '2024-01-01', '2024-12-31', 6000000, 'semiannual', NULL, 0, NULL, NULL, 3000000, 0, 3000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 2, NULL, '2024-07-01'),
	('01a2ed29-116f-76f7-bed2-a736e149b302', '01a2ed29-1169-766f-84d4-4742bbdd8f7e', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0697-7672-b100-ed654caa7a6a', '2025-01-05', '2025-01-01', '2025-12-31', 6000000, 'annual', NULL, 0, NULL, NULL, 10000, 0, 5990000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '2025-01-01'),
	('01a2ed29-11cb-7768-b591-6f7a5f78f7b7', '01a2ed29-11c7-732b-ae24-e8c45da23b83', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, '2025-01-05', '2025-06-03', '2026-06-02', 6000000, 'annual', NULL, 0, NULL, NULL, 0, 0, 6000000, 0, '2025-01-05 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '2025-06-03'),
	('01a2ed29-1229-750e-b1e8-0e774ac4a999', '01a2ed29-1224-72b9-b06e-cb3f8330c775', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, '2025-05-15', NULL, 3000000, 0, 0, 0, '2025-06-01 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, NULL),
	('01a2ed29-1256-779b-8a37-e935e3fdef1b', '01a2ed29-1251-71a7-a523-77c7e0ee687c', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0697-7672-b100-ed654caa7a6a', '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'quarterly', NULL, 0, '2025-05-15', NULL, 4400000, 0, 1500000, 1400000, '2025-06-01 09:00:00+00', NULL, NULL, NULL, 1, 4, NULL, NULL),
	('01a2ed29-12a3-7784-9d01-ba7d896a760f', '01a2ed29-1294-75a3-aca1-aea29507dd77', '01a2ed29-0667-7699-a042-32e4def5611b', '+966565800001', NULL, ' 966565800001 565800001 #966565800001 0565800001', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, '2025-06-01', '2025-01-01', '2025-12-31', 6000000, 'semiannual', NULL, 0, '2025-03-01', NULL, 400000, 0, 2600000, 0, '2025-06-01 09:00:00+00', NULL, NULL, NULL, 1, 2, NULL, '2025-01-01');
INSERT INTO public.notifications VALUES
	('01a2ed29-0767-70e3-bdaf-7e4c087f077d', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'tenant', 'lease_linked', 'lease', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0b2d-703a-8e77-9aa5dc17f71c', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0b22-71dc-b5b6-dcda97ec82db', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0b6a-73ac-8779-53a025f45199', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'tenant', 'payment_rejected', 'confirmation', '01a2ed29-0b22-71dc-b5b6-dcda97ec82db', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1,"reason":"الإيصال غير واضح"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0b7c-775d-a5a0-6f1b40f8bb73', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0b7a-70ce-be27-fd68dc033b70', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14990.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0b8a-75b8-a531-1124ba6eeb26', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'tenant', 'payment_approved', 'confirmation', '01a2ed29-0b7a-70ce-be27-fd68dc033b70', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14990.00","seq":1,"waived":"10.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0ba6-71f8-8312-27822b0ed26e', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-0ba2-763e-b004-8ab55c0229fd', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"5000.00","seq":2,"balance":"10000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0bb8-702c-b3b4-a4f71564af93', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-0bb7-7005-ba68-e9e3f666b517', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"9000.00","seq":2,"waived":"1000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0bcc-7505-acf9-b9f5ddee6b8f', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'tenant', 'payment_reversed', 'confirmation', '01a2ed29-0bb7-7005-ba68-e9e3f666b517', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"9000.00","seq":2,"reopenedInstallments":[{"seqs":[2]}],"reason":"لم تصل الحوالة"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0bed-709a-828e-7acad8bc2b14', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0beb-70e7-a78b-94fbc19683cb', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0c12-7360-a6a4-b411499effa5', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'landlord', 'payment_withdrawn', 'confirmation', '01a2ed29-0beb-70e7-a78b-94fbc19683cb', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0c3d-73b7-a208-861b50af3863', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'tenant', 'payment_written_off', 'confirmation', '01a2ed29-0c3c-7089-8ceb-b7b44dc0e2f1', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"0.00","seq":4,"waived":"15000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0c85-718c-9a8a-5bdc683516f4', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', 'tenant', 'lease_linked', 'lease', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0cf9-776b-919e-63d76d20a30b', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0cf8-71d9-8236-ba4acd9ce301', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"10000.00","seq":2}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0d19-700b-bca7-cf01467d6e91', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0d18-732d-868a-8c77428212d2', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"61000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0d50-739c-bca5-60b9dbcfd162', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', 'tenant', 'payment_approved', 'confirmation', '01a2ed29-0d18-732d-868a-8c77428212d2', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"61000.00","seq":1,"coveredInstallments":[{"seqs":[2,3,4]}],"creditAmount":"11000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0dad-73a1-ba16-90e306538727', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', 'tenant', 'lease_linked', 'lease', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0dc8-742d-ab26-79136c17e9a7', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-0dc6-7762-995a-d63101bffd48', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1,"coveredInstallments":[{"seqs":[2]}]}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0dde-710c-8a16-0158bd299130', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-0dd6-746e-a066-e9cab8d16dad', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"20000.00","seq":4,"coveredInstallments":[{"seqs":[3]}]}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0e09-77f2-9b58-858953c48180', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-0df8-74ae-9480-e9a8fae1c10f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"25000.00","seq":3,"creditAmount":"15000.00"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0e7f-7288-b2af-f7aff699e9d3', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0e7d-754f-b679-5512162bf56d', 'tenant', 'lease_linked', 'lease', '01a2ed29-0e7d-754f-b679-5512162bf56d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0e93-761f-a9dd-8ed6b9a5c1d7', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0e7d-754f-b679-5512162bf56d', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0e92-73c8-b26c-f95085d1622c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0e99-74ec-a02f-361140ffe29b', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0e7d-754f-b679-5512162bf56d', 'tenant', 'payment_rejected', 'confirmation', '01a2ed29-0e92-73c8-b26c-f95085d1622c', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4,"reason":"الإيصال غير واضح"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0ea2-7669-ba0c-0432be0523f0', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0e7d-754f-b679-5512162bf56d', 'tenant', 'lease_changed', 'lease', '01a2ed29-0e7d-754f-b679-5512162bf56d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0edc-72da-8daa-ed63043059fc', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0edb-7621-bf2f-e44a15e2a911', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"500.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0ee3-72af-a519-72d36b886d7a', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', 'landlord', 'request_opened', 'request', '01a2ed29-0ee2-74ff-b9ee-5a2d5f100a4d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"normal"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0f00-733c-9187-7ecc3618d1cd', '01a2ed29-0ef2-74a7-8ff7-134bb6d09ffb', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', 'tenant', 'lease_linked', 'lease', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0f29-75d2-835e-b34d01e21f58', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f15-74f0-88d5-05e7ab747f06', 'landlord', 'lease_declined', 'lease', '01a2ed29-0f15-74f0-88d5-05e7ab747f06', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0f5b-764e-9326-74545272c705', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f41-702e-978b-524bd97825a3', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0f5b-764e-9326-6f9ae8a7f939', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0f6e-711a-96b8-16206e9a24ea', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f41-702e-978b-524bd97825a3', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-0f6e-711a-96b8-0c7176ddccb9', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":2}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0f76-75ad-920a-854944bf5a05', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f41-702e-978b-524bd97825a3', 'landlord', 'request_opened', 'request', '01a2ed29-0f75-7519-8f46-fee7d10f1b38', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"normal"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0fa9-76cf-960a-97d2fdaa0dba', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', 'tenant', 'lease_linked', 'lease', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2024-01-01","endDate":"2024-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0fc6-704f-ba94-432f314a2105', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', 'tenant', 'payment_approved', 'confirmation', '01a2ed29-0fbc-702a-8fb9-6f5d6de67dfa', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0fd3-7728-ab8d-734f3f8453e5', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', 'tenant', 'landlord_left', 'lease', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"}}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0fd5-7532-b7e5-1b154c20856b', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', 'tenant', 'payment_dropped', 'confirmation', '01a2ed29-0fcd-74c0-9f58-e037b0009496', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":2}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-1171-757f-b4af-eb9e8801ec4d', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-116f-76f7-bed2-a736e149b302', 'tenant', 'lease_linked', 'lease', '01a2ed29-116f-76f7-bed2-a736e149b302', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11a7-77be-8246-f430a83e10bc', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-116f-76f7-bed2-a736e149b302', 'landlord', 'request_opened', 'request', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11ad-749b-a061-720bdd6df294', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-116f-76f7-bed2-a736e149b302', 'tenant', 'request_moved', 'request', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","requestStatus":"in_progress"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11b2-7771-93af-85540908bbe9', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-116f-76f7-bed2-a736e149b302', 'tenant', 'request_commented', 'request', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","commentId":"01a2ed29-11b2-7771-93af-8031e1529378"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11b7-762f-9bc0-8a40f5aa80b0', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-116f-76f7-bed2-a736e149b302', 'landlord', 'request_commented', 'request', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","commentId":"01a2ed29-11b7-762f-9bc0-843b5175cc84"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11bb-720f-816d-90c1b0ab241c', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-116f-76f7-bed2-a736e149b302', 'tenant', 'request_moved', 'request', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","requestStatus":"resolved"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11bf-7435-bac0-cdcad4e03ded', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-116f-76f7-bed2-a736e149b302', 'landlord', 'request_moved', 'request', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"category":"ac","priority":"urgent","requestStatus":"closed"}', NULL, NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11c4-71b9-a40c-fd00d316abf3', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-116f-76f7-bed2-a736e149b302', 'tenant', 'invoice_issued', 'document', '01a2ed29-11c3-7368-b253-e6c67339f308', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"250.50","numberText":"INV-000004"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11ce-724e-888b-8c89a53aca0c', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-11cb-7768-b591-6f7a5f78f7b7', 'tenant', 'lease_linked', 'lease', '01a2ed29-11cb-7768-b591-6f7a5f78f7b7', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-06-03","endDate":"2026-06-02"}', NULL, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11de-73ac-8a25-cb7b9b956111', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 'tenant', 'overdue', 'installment', '01a2ed29-0756-7158-ab26-667e597c0a99', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"10000.00","dueDate":"2025-04-01","count":1}', '01a2ed29-0756-7158-ab26-667e597c0a99:2025-05-27', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-11de-73ac-8a25-cd3314fb30da', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-0e7d-754f-b679-5512162bf56d', 'tenant', 'overdue', 'installment', '01a2ed29-0e7e-7449-92bb-c41c1ee675fe', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"25000.00","dueDate":"2025-01-01","count":1}', '01a2ed29-0e7e-7449-92bb-c41c1ee675fe:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-11de-73ac-8a25-d28c998b9bdb', '01a2ed29-0ef2-74a7-8ff7-134bb6d09ffb', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', 'tenant', 'overdue', 'installment', '01a2ed29-0ec0-7482-b560-c70a582d5326', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"59000.00","dueDate":"2025-01-01","count":1}', '01a2ed29-0ec0-7482-b560-c70a582d5326:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-11de-73ac-8a25-d504c31ae346', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-116f-76f7-bed2-a736e149b302', 'tenant', 'overdue', 'installment', '01a2ed29-1170-7769-a957-eadfe939cc95', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"60000.00","dueDate":"2025-01-01","count":1}', '01a2ed29-1170-7769-a957-eadfe939cc95:2025-05-28', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-11de-73ac-8a25-d8b84bfa0402', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-11cb-7768-b591-6f7a5f78f7b7', 'tenant', 'due_soon', 'installment', '01a2ed29-11cc-7228-925e-d464065fb663', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"60000.00","dueDate":"2025-06-03"}', '01a2ed29-11cc-7228-925e-d464065fb663:2025-05-31', NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-122c-7557-b11b-ee3e65d50bf6', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-1229-750e-b1e8-0e774ac4a999', 'tenant', 'lease_linked', 'lease', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-1237-77c3-b1b4-4534d27cf5fa', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-1229-750e-b1e8-0e774ac4a999', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-1236-769e-a586-1394cf7c4f0d', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":1}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-1240-702d-aacb-8630f50dd563', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-1229-750e-b1e8-0e774ac4a999', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-123f-72ac-97c2-944d8d770fac', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":3}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-1248-734d-b775-12965f686c20', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-1229-750e-b1e8-0e774ac4a999', 'tenant', 'lease_terminated', 'lease', '01a2ed29-1229-750e-b1e8-0e774ac4a999', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-05-15","coveredInstallments":[{"seqs":[2]}]}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-1259-71cc-ae00-a121e66519a0', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-1256-779b-8a37-e935e3fdef1b', 'tenant', 'lease_linked', 'lease', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-1263-756f-a836-790a979b6efa', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-1256-779b-8a37-e935e3fdef1b', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-1262-713f-820c-64b1c4aa91e6', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"30000.00","seq":1,"coveredInstallments":[{"seqs":[2]}]}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-126c-73e7-9e9b-6b6ce3992dc5', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-1256-779b-8a37-e935e3fdef1b', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-126b-73fa-8711-12ff4d720b71', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"14000.00","seq":3,"waived":"1000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-1283-71be-92e4-e27377909618', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-1256-779b-8a37-e935e3fdef1b', 'landlord', 'payment_submitted', 'confirmation', '01a2ed29-1282-713f-962c-75412ff53503', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"15000.00","seq":4}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-128e-724e-9371-cea297341cb0', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-1256-779b-8a37-e935e3fdef1b', 'tenant', 'lease_terminated', 'lease', '01a2ed29-1256-779b-8a37-e935e3fdef1b', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-05-15","creditAmount":"14000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-12a6-727c-a648-123e548ced22', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-12a3-7784-9d01-ba7d896a760f', 'tenant', 'lease_linked', 'lease', '01a2ed29-12a3-7784-9d01-ba7d896a760f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"startDate":"2025-01-01","endDate":"2025-12-31"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-12b3-764a-b825-a7cf20092705', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-12a3-7784-9d01-ba7d896a760f', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-12b2-754e-9076-3eeccddc8077', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"4000.00","seq":2,"balance":"26000.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-12bd-7590-bae5-c90e2b8f5c2a', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-12a3-7784-9d01-ba7d896a760f', 'tenant', 'lease_terminated', 'lease', '01a2ed29-12a3-7784-9d01-ba7d896a760f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"date":"2025-03-01","coveredInstallments":[{"seqs":[1]}]}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00'),
	('01a2ed29-12c9-731e-8837-e1aa3c005732', '01a2ed29-0697-7672-b100-ed654caa7a6a', '01a2ed29-116f-76f7-bed2-a736e149b302', 'tenant', 'payment_recorded', 'confirmation', '01a2ed29-12c7-758d-be28-08b6b63f3c7f', '{"unit":{"name":"شقة 4","buildingName":"عمارة النخيل"},"amount":"100.00","seq":1,"balance":"59900.00"}', NULL, NULL, '2025-06-01 09:00:00+00', '2025-06-01 09:00:00+00');
INSERT INTO public.offers VALUES
	('01a2ed29-1140-728d-b6c3-adc8fa8cda7c', '01a2ed29-1001-755c-986c-954661dbe3ac', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'خالد المطيري', 6000000, 'quarterly', 7, '2099-01-01', 'draft', 'dd42faba6507304a9953b1c40c885067a95ce9bb', '2025-01-05 09:00:00+00', NULL, 0, NULL, '4c459d505fd1c5e0db71285167bba1810c44b8615e1c5f67df2a5ce3077e9770'),
	('01a2ed29-1148-739f-a126-bdc33938f606', '01a2ed29-1001-755c-986c-954661dbe3ac', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2025-02-01', 'sent', 'edff5ccfd48d97fdbcad60d29073a699a7107c7a', '2025-01-05 09:00:00+00', NULL, 0, NULL, NULL),
	('01a2ed29-114d-75d9-9146-46836a4a2a7e', '01a2ed29-1001-755c-986c-954661dbe3ac', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2099-01-01', 'declined', 'edff5ccfd48d97fdbcad60d29073a699a7107c7a', '2025-01-05 09:00:00+00', NULL, 0, NULL, NULL),
	('01a2ed29-115a-7678-b47a-ce3cf189d5c8', '01a2ed29-1001-755c-986c-954661dbe3ac', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, 'خالد المطيري', 6000000, 'quarterly', 12, '2099-01-01', 'accepted', 'edff5ccfd48d97fdbcad60d29073a699a7107c7a', '2025-01-05 09:00:00+00', NULL, 0, NULL, NULL);
INSERT INTO public."paymentParts" VALUES
	('01a2ed29-0b2b-72e2-8567-7f3f01d679c1', '01a2ed29-0b22-71dc-b5b6-dcda97ec82db', '01a2ed29-0756-7158-ab26-603421f6261b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 1500000, 1500000, 0),
	('01a2ed29-0b7c-775d-a5a0-6910d15971aa', '01a2ed29-0b7a-70ce-be27-fd68dc033b70', '01a2ed29-0756-7158-ab26-603421f6261b', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 1499000, 1500000, 1000),
	('01a2ed29-0ba5-73ad-bcd9-68f0e91382a5', '01a2ed29-0ba2-763e-b004-8ab55c0229fd', '01a2ed29-0756-7158-ab26-667e597c0a99', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 500000, 1500000, 0),
	('01a2ed29-0bb7-7005-ba68-ec2594b7721a', '01a2ed29-0bb7-7005-ba68-e9e3f666b517', '01a2ed29-0756-7158-ab26-667e597c0a99', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 900000, 1000000, 100000),
	('01a2ed29-0bec-7235-8574-f9c772fa78e6', '01a2ed29-0beb-70e7-a78b-94fbc19683cb', '01a2ed29-0756-7158-ab26-6a1ecd730dd8', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 1500000, 1500000, 0),
	('01a2ed29-0c3d-73b7-a208-82a29d7b13ce', '01a2ed29-0c3c-7089-8ceb-b7b44dc0e2f1', '01a2ed29-0756-7158-ab26-6ee1848e65d3', '01a2ed29-0741-741a-9fa7-33b288bd5ee4', 0, 1500000, 1500000),
	('01a2ed29-0cf9-776b-919e-5ec92a2464a1', '01a2ed29-0cf8-71d9-8236-ba4acd9ce301', '01a2ed29-0c80-73ba-9c1e-9776271d176d', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', 1000000, 1500000, 0),
	('01a2ed29-0d18-732d-868a-91659e1cd403', '01a2ed29-0d18-732d-868a-8c77428212d2', '01a2ed29-0c80-73ba-9c1e-91cbd5354a4f', '01a2ed29-0c79-7749-bcfb-65f0ab5f963f', 6100000, 1500000, 0),
	('01a2ed29-0dc7-7445-870c-6fc7aaa73bf5', '01a2ed29-0dc6-7762-995a-d63101bffd48', '01a2ed29-0dab-71c9-baad-7d43f07229a3', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', 3000000, 1500000, 0),
	('01a2ed29-0dd7-76ec-a084-5ff188d44e90', '01a2ed29-0dd6-746e-a066-e9cab8d16dad', '01a2ed29-0dab-71c9-baad-8b7ab4826519', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', 2000000, 1500000, 0),
	('01a2ed29-0e03-73c8-bfb2-c9022f62cdc2', '01a2ed29-0df8-74ae-9480-e9a8fae1c10f', '01a2ed29-0dab-71c9-baad-85b6c5803de6', '01a2ed29-0da9-76a4-90b4-e049d54bd9d9', 2500000, 1000000, 0),
	('01a2ed29-0e5b-75ff-adaf-e29d45236a55', '01a2ed29-0e5a-70ba-bcce-5cbf73fa0b64', '01a2ed29-0e49-716b-b496-099ae8fd6660', '01a2ed29-0e48-770e-b510-9f27da5af7e9', 1500000, 1500000, 0),
	('01a2ed29-0e5b-75ff-adaf-e52247b7c978', '01a2ed29-0e5a-70ba-bcce-62d6499a597b', '01a2ed29-0e49-716b-b496-0ea1fae44b8b', '01a2ed29-0e48-770e-b510-9f27da5af7e9', 1500000, 1500000, 0),
	('01a2ed29-0e92-73c8-b26c-ffd7429ecaa6', '01a2ed29-0e92-73c8-b26c-f95085d1622c', '01a2ed29-0e7e-7449-92bb-d224d4bd8e74', '01a2ed29-0e7d-754f-b679-5512162bf56d', 1500000, 1500000, 0),
	('01a2ed29-0eca-748e-9125-235b84078ee2', '01a2ed29-0eca-748e-9125-1ebd5a7979c3', '01a2ed29-0ec0-7482-b560-c70a582d5326', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', 100000, 6000000, 0),
	('01a2ed29-0edb-7621-bf2f-eab191d34634', '01a2ed29-0edb-7621-bf2f-e44a15e2a911', '01a2ed29-0ec0-7482-b560-c70a582d5326', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', 50000, 5900000, 0),
	('01a2ed29-0f5b-764e-9326-716e180fb2c7', '01a2ed29-0f5b-764e-9326-6f9ae8a7f939', '01a2ed29-0f42-73f8-b0ed-6916272ffae5', '01a2ed29-0f41-702e-978b-524bd97825a3', 3000000, 3000000, 0),
	('01a2ed29-0f6e-711a-96b8-11d74d658157', '01a2ed29-0f6e-711a-96b8-0c7176ddccb9', '01a2ed29-0f42-73f8-b0ed-6c926ea445c8', '01a2ed29-0f41-702e-978b-524bd97825a3', 3000000, 3000000, 0),
	('01a2ed29-0fbc-702a-8fb9-70e492f14d17', '01a2ed29-0fbc-702a-8fb9-6f5d6de67dfa', '01a2ed29-0fa7-74fd-bc04-dae2cf85d222', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', 3000000, 3000000, 0),
	('01a2ed29-0fcd-74c0-9f58-e7fca4abb443', '01a2ed29-0fcd-74c0-9f58-e037b0009496', '01a2ed29-0fa7-74fd-bc04-df1b27a5c7fd', '01a2ed29-0fa6-77aa-a5fc-ba9fcdac47b5', 3000000, 3000000, 0),
	('01a2ed29-1237-77c3-b1b4-3e7728df1a8f', '01a2ed29-1236-769e-a586-1394cf7c4f0d', '01a2ed29-122a-7766-853c-80216c0a6ffe', '01a2ed29-1229-750e-b1e8-0e774ac4a999', 1500000, 1500000, 0),
	('01a2ed29-123f-72ac-97c2-9b196a515e68', '01a2ed29-123f-72ac-97c2-944d8d770fac', '01a2ed29-122a-7766-853c-89881e5ac6a6', '01a2ed29-1229-750e-b1e8-0e774ac4a999', 1500000, 1500000, 0),
	('01a2ed29-1263-756f-a836-705ca9817e2c', '01a2ed29-1262-713f-820c-64b1c4aa91e6', '01a2ed29-1257-762a-b400-65fdb50dbe81', '01a2ed29-1256-779b-8a37-e935e3fdef1b', 3000000, 1500000, 0),
	('01a2ed29-126b-73fa-8711-1720e1e1111f', '01a2ed29-126b-73fa-8711-12ff4d720b71', '01a2ed29-1257-762a-b400-6cc75b5f09fd', '01a2ed29-1256-779b-8a37-e935e3fdef1b', 1400000, 1500000, 100000),
	('01a2ed29-1282-713f-962c-7a4eeeaef945', '01a2ed29-1282-713f-962c-75412ff53503', '01a2ed29-1257-762a-b400-72af4d7c2d09', '01a2ed29-1256-779b-8a37-e935e3fdef1b', 1500000, 1500000, 0),
	('01a2ed29-12b3-764a-b825-9efd22e5e950', '01a2ed29-12b2-754e-9076-3eeccddc8077', '01a2ed29-12a4-709f-9d96-3329cb45d020', '01a2ed29-12a3-7784-9d01-ba7d896a760f', 400000, 3000000, 0),
	('01a2ed29-12c8-73eb-9bdf-a752ac7f525b', '01a2ed29-12c7-758d-be28-08b6b63f3c7f', '01a2ed29-1170-7769-a957-eadfe939cc95', '01a2ed29-116f-76f7-bed2-a736e149b302', 10000, 6000000, 0);
INSERT INTO public."requestPhotos" VALUES
	('01a2ed29-11a7-77be-8246-f112cb9c96e6', '01a2ed29-11a6-77cf-929a-ace406cb7aa6', '673a8c0be2fdd32465a0e9fc14efe1185debb8c2');
INSERT INTO public.requests VALUES
	('01a2ed29-0ee2-74ff-b9ee-5a2d5f100a4d', '01a2ed29-0eba-727f-a594-99dbf3bad454', '01a2ed29-0ebf-716c-a86a-ee1d02cf61d1', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0eb1-762b-b1bf-075ad7a23ae9', 'ac', 'المكيف لا يبرّد أبدًا', 'normal', 'cancelled', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"},{"status":"cancelled","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-0f75-7519-8f46-fee7d10f1b38', '01a2ed29-0f3b-722d-942b-1728a7b17a90', '01a2ed29-0f41-702e-978b-524bd97825a3', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0f32-738b-8eae-e07e78af5746', 'ac', 'المكيف لا يبرّد أبدًا', 'normal', 'open', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00'),
	('01a2ed29-11a6-77cf-929a-ace406cb7aa6', '01a2ed29-1169-766f-84d4-4742bbdd8f7e', '01a2ed29-116f-76f7-bed2-a736e149b302', '01a2ed29-0667-7699-a042-32e4def5611b', '01a2ed29-0697-7672-b100-ed654caa7a6a', 'ac', 'المكيف لا يبرّد أبدًا', 'urgent', 'closed', '[{"status":"open","at":"2025-01-05T09:00:00.000Z"},{"status":"in_progress","at":"2025-01-05T09:00:00.000Z"},{"status":"resolved","at":"2025-01-05T09:00:00.000Z"},{"status":"closed","at":"2025-01-05T09:00:00.000Z"}]', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00');
INSERT INTO public.sessions VALUES
	('01a2ed29-11fe-774d-87fc-4eb050841688', '01a2ed29-0667-7699-a042-32e4def5611b', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ed29-1207-745d-af56-c4d90b7cda7f', '01a2ed29-0697-7672-b100-ed654caa7a6a', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ed29-1210-751f-84c5-372cdfe5b91f', '01a2ed29-0eb1-762b-b1bf-075ad7a23ae9', NULL, NULL, '2025-11-28 09:00:00+00'),
	('01a2ed29-121f-76ff-974a-726ce7c5ae39', '01a2ed29-0ef2-74a7-8ff7-134bb6d09ffb', NULL, NULL, '2025-11-28 09:00:00+00');
INSERT INTO public."signInCodes" VALUES
	('5225428c30454ff2aa9a6b476a8e34b4417e99d95c677dc7626c041d8e3b5f4a', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00', NULL),
	('57355bd0d86cf59b1702c95ba74ef6f9d49808084fa406086661d2927baf86fc', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00', NULL),
	('8f2811c6f294e693d1f1af3fe134dc812e6714cf3a2cf17889c3f49775fe61d2', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00', NULL),
	('bf0e91343c4620cdda901683d69f34ce9df1e2360cf36877233ee204e5a6e854', NULL, '2025-06-01 09:05:00+00', 0, '2025-06-01 09:00:00+00', NULL);
INSERT INTO public."storeIdentity" VALUES
	('64eed2e0-3967-4a5e-b343-4c13541a1fa1');
INSERT INTO public.tokens VALUES
	('49e2398a54e0dfbe894cda41fd934d75733b8f612660cb4bad41c194dbbdd4fd', '01a2ed29-11fe-774d-87fc-4eb050841688', 'access', NULL, '2025-06-01 09:15:00+00'),
	('6be313e84c65996bc31ad4d8bee43653e65d140d70fb25d9546f3f8817757d23', '01a2ed29-1210-751f-84c5-372cdfe5b91f', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('79d71126ecfa31d5a7fb2119fe7da63d280c0605e7ad37fd9d1d260832a76e80', '01a2ed29-1207-745d-af56-c4d90b7cda7f', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('866d91c1d2833b61238976262c1fe461a22f5b591821c41152b5f79a74842d7c', '01a2ed29-1210-751f-84c5-372cdfe5b91f', 'access', NULL, '2025-06-01 09:15:00+00'),
	('8e54861c931ee4085dbf5fd916903a6b9d394ab51e366a8557dea86d2a7403df', '01a2ed29-11fe-774d-87fc-4eb050841688', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('a7a1efde72dcb916f858b9d9c36d37d1aaafa790faebfbf813f83f72f8af1942', '01a2ed29-121f-76ff-974a-726ce7c5ae39', 'refresh', NULL, '2025-07-01 09:00:00+00'),
	('b8cd1f8a9337e520ef56cd58a558b6ea6a9aa983362aaf3a1aa49f2c6ac6afd6', '01a2ed29-1207-745d-af56-c4d90b7cda7f', 'access', NULL, '2025-06-01 09:15:00+00'),
	('e89bc13798c8527a0cae27ca035194d043a5435e0e3e24cd0dffcf66a7a19db5', '01a2ed29-121f-76ff-974a-726ce7c5ae39', 'access', NULL, '2025-06-01 09:15:00+00');
INSERT INTO public.units VALUES
	('01a2ed29-06f6-777d-8e82-96e7f53ae586', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-0c5d-705a-9826-d4e512f40204', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-0d89-743d-a744-89fa9c692dd8', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-0e28-7260-a0bc-8be32ef590f8', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-0e77-76ac-876d-5b0e04a50db4', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-0eba-727f-a594-99dbf3bad454', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-0f0f-756b-8ca4-25759f95e540', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-0f3b-722d-942b-1728a7b17a90', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-0fa1-7500-961a-6eb23b99b00a', '01a2ed29-0f97-75c8-95d6-1a3c3131424b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-1001-755c-986c-954661dbe3ac', '01a2ed29-0667-7699-a042-32e4def5611b', 'محل 2', 'عمارة النخيل', 'الرياض', 'shop', ' محل 2 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000645062d06440020003000310032'),
	('01a2ed29-1169-766f-84d4-4742bbdd8f7e', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-11c7-732b-ae24-e8c45da23b83', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-01-05 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-1224-72b9-b06e-cb3f8330c775', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-06-01 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-1251-71a7-a523-77c7e0ee687c', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-06-01 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034'),
	('01a2ed29-1294-75a3-aca1-aea29507dd77', '01a2ed29-0667-7699-a042-32e4def5611b', 'شقة 4', 'عمارة النخيل', 'الرياض', 'apartment', ' شقه 4 عماره النخيل الرياض #', '2025-06-01 09:00:00+00', NULL, '063906450627063106470020062706440646062e064a06440000062706440631064a0627063600000634064206470020003000310034');
INSERT INTO public.users VALUES
	('01a2ed29-0667-7699-a042-32e4def5611b', '+966562900000', 'عبدالرحمن القحطاني', ' عبدالرحمن القحطاني #', NULL, '2025-01-05 09:00:00+00', 'landlord', 'en', NULL, 3, '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '2025-06-01 09:00:00+00', NULL, NULL),
	('01a2ed29-0697-7672-b100-ed654caa7a6a', '+966565800001', 'أحمد الزهراني', ' احمد الزهراني #', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '2025-06-01 09:00:00+00', NULL, NULL),
	('01a2ed29-0eb1-762b-b1bf-075ad7a23ae9', '+966536460003', 'The stranger', ' the stranger #', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '2025-06-01 09:00:00+00', NULL, NULL),
	('01a2ed29-0ef2-74a7-8ff7-134bb6d09ffb', '+966547680004', 'The rightful', ' the rightful #', '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '2025-06-01 09:00:00+00', NULL, NULL),
	('01a2ed29-0f32-738b-8eae-e07e78af5746', NULL, NULL, NULL, '2025-01-05 09:00:00+00', NULL, 'tenant', 'ar', NULL, 3, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, '2025-01-05 09:00:00+00', NULL, NULL),
	('01a2ed29-0f97-75c8-95d6-1a3c3131424b', NULL, NULL, NULL, NULL, '2025-01-05 09:00:00+00', 'landlord', 'ar', NULL, 3, '2025-01-05 09:00:00+00', '2025-01-05 09:00:00+00', NULL, NULL, NULL, NULL, NULL, '2025-01-05 09:00:00+00', NULL, NULL);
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
CREATE UNIQUE INDEX "confirmations_installmentId" ON public.confirmations USING btree ("installmentId") WHERE (status = 'under_review'::text);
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
CREATE INDEX "installments_landlordId_status_dueDate_id_balance" ON public.installments USING btree ("landlordId", status, "dueDate", id, balance);
CREATE UNIQUE INDEX "installments_leaseId_seq" ON public.installments USING btree ("leaseId", seq);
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
