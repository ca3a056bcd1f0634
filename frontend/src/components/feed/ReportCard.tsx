import type { Report } from "@racefinder/shared/schemas/feed"
import PhotoGrid from "@/components/photos/PhotoGrid"
import Button from "@/components/ui/Button"
import Card from "@/components/ui/Card"
import Notice from "@/components/ui/Notice"
import Row from "@/components/ui/Row"
import Text from "@/components/ui/Text"
import { useFeedChange } from "@/hooks/useFeed"
import { dismissReport, hideContent } from "@/services/feedService"

const ReportCard = ({ report }: { report: Report }) => {
  const hide = useFeedChange(hideContent, "Hidden")
  const keep = useFeedChange(dismissReport, "Report closed")
  return (
    <Card>
      <Text variant="strong">{report.author.displayName}’s {report.contentType}</Text>
      {report.text !== "" && <Text>{report.text}</Text>}
      {report.photoUrls.length > 0 && <PhotoGrid urls={report.photoUrls} />}
      <Notice tone="warning" icon="flag" title="Reported because" message={report.reason} />
      <Row wrap>
        <Button writes label="Hide it" icon="hidden" busy={hide.isPending} onPress={() => hide.run(report)} />
        <Button writes label="Keep it" variant="secondary" busy={keep.isPending} onPress={() => keep.run(report.id)} />
      </Row>
    </Card>
  )
}

export default ReportCard
